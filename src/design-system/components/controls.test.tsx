import { render, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Button } from './Button';
import { ListRow } from './ListRow';
import { SearchField } from './SearchField';
import { SegmentedControl } from './SegmentedControl';
import { CheckboxRow } from './SelectionRow';
import { Stepper } from './Stepper';
import { Switch, SwitchRow } from './Switch';
import { TextField } from './TextField';

jest.useFakeTimers();

const user = userEvent.setup();
const onChange = jest.fn();

afterEach(() => jest.clearAllMocks());

describe('Button', () => {
  it('ignores a press while it is busy', async () => {
    await render(<Button label="Save" busy onPress={onChange} />);

    await user.press(screen.getByRole('button', { name: 'Save', busy: true }));

    expect(onChange).not.toHaveBeenCalled();
  });
});

describe('Stepper', () => {
  const props = { min: 0.5, max: 5, step: 0.5, decrementLabel: 'Less', incrementLabel: 'More', onChange };

  it.each([
    ['More', 2],
    ['Less', 1],
  ])('steps once when %s is pressed', async (name, expectedValue) => {
    await render(<Stepper value={1.5} {...props} />);

    await user.press(screen.getByRole('button', { name }));

    expect(onChange).toHaveBeenCalledWith(expectedValue);
  });

  it.each([
    ['Less', 0.5],
    ['More', 5],
  ])('disables %s at the limit %d', async (name, value) => {
    await render(<Stepper value={value} {...props} />);

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });
});

describe('SegmentedControl', () => {
  const options = [
    { value: 'daily', label: 'Daily' },
    { value: 'weekly', label: 'Weekly' },
  ];

  beforeEach(() => render(<SegmentedControl options={options} value="daily" onChange={onChange} />));

  it('checks only the selected option', () => {
    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Daily');
  });

  it('reports the value of the pressed option', async () => {
    await user.press(screen.getByRole('radio', { name: 'Weekly' }));

    expect(onChange).toHaveBeenCalledWith('weekly');
  });
});

describe('rows', () => {
  it('toggles a SwitchRow, which is the only switch for a screen reader', async () => {
    await render(<SwitchRow title="Reminder" value={false} onValueChange={onChange} />);

    await user.press(screen.getByRole('switch'));

    expect(onChange).toHaveBeenCalledWith(true);
  });

  it('unchecks a checked CheckboxRow', async () => {
    await render(<CheckboxRow title="Accept" checked onCheckedChange={onChange} />);

    await user.press(screen.getByRole('checkbox', { name: 'Accept', checked: true }));

    expect(onChange).toHaveBeenCalledWith(false);
  });

  it('exposes the subtitle and value of a ListRow to a screen reader', async () => {
    await render(<ListRow title="Reminders" subtitle="Daily" value="2 on" onPress={onChange} />);

    expect(screen.getByRole('button', { name: 'Reminders' })).toHaveAccessibilityValue({
      text: 'Daily, 2 on',
    });
  });

  it('keeps a trailing control outside the button of a ListRow', async () => {
    const trailing = <Switch label="Enabled" value onValueChange={onChange} />;
    await render(<ListRow title="Lunch" onPress={onChange} trailing={trailing} />);

    expect(screen.getByRole('button', { name: 'Lunch' })).not.toContainElement(screen.getByRole('switch'));
  });
});

describe('fields', () => {
  it('announces the error of a TextField', async () => {
    await render(<TextField label="Name" value="" error="Enter a name." />);

    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Enter a name.', {
      queue: true,
    });
  });

  it('clears a SearchField', async () => {
    await render(<SearchField label="Search" clearLabel="Clear" value="kale" onChangeText={onChange} />);

    await user.press(screen.getByRole('button', { name: 'Clear' }));

    expect(onChange).toHaveBeenCalledWith('');
  });

  it('hides the clear button of an empty SearchField', async () => {
    await render(<SearchField label="Search" clearLabel="Clear" value="" onChangeText={onChange} />);

    expect(screen.queryByRole('button', { name: 'Clear' })).not.toBeOnTheScreen();
  });
});
