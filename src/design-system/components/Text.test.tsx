import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { ThemeProvider } from '../theme/ThemeProvider';
import { darkColors } from '../tokens/colors';
import { typography } from '../tokens/typography';
import { Text } from './Text';

it('takes its default color from the theme', async () => {
  await render(
    <ThemeProvider colorScheme="dark">
      <Text>Label</Text>
    </ThemeProvider>,
  );

  expect(screen.getByText('Label')).toHaveStyle({ color: darkColors.textPrimary });
});

it('caps the font scale by role', async () => {
  await render(<Text scaleRole="control">Label</Text>);

  expect(screen.getByText('Label')).toHaveProp('maxFontSizeMultiplier', 1.4);
});

describe('nested in another Text', () => {
  beforeEach(async () => {
    await render(
      <Text variant="display" color="primary">
        3<Text variant="caption">of 8</Text>
      </Text>,
    );
  });

  it('sets no color of its own', () => {
    expect(StyleSheet.flatten(screen.getByText('of 8').props.style)).not.toHaveProperty('color');
  });

  it('keeps the larger line height', () => {
    expect(screen.getByText('of 8')).toHaveStyle({ lineHeight: typography.display.lineHeight });
  });
});
