import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  ChoiceTile,
  IconButton,
  SectionTitle,
  spacing,
  SWATCHES,
  type IconName,
} from '../../design-system';
import type { Category } from '../../domain/types';

type Appearance = Pick<Category, 'color' | 'icon'>;

interface AppearancePickerProps extends Appearance {
  iconOptions: readonly IconName[];
  onChange: (changes: Partial<Appearance>) => void;
}

const COLUMN_COUNT = 6;

/** Two rows, whose last cell is the button that shows the remaining icons. */
const COLLAPSED_ICON_COUNT = COLUMN_COUNT * 2 - 1;

export function AppearancePicker({ color, icon, iconOptions, onChange }: AppearancePickerProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const iconLabels: Partial<Record<IconName, string>> = t('categories.icons', { returnObjects: true });
  const firstIcons = iconOptions.slice(0, COLLAPSED_ICON_COUNT);
  const showsAllIcons = isExpanded || !firstIcons.some((option) => option === icon);

  function selectIcon(option: IconName): void {
    setIsExpanded(showsAllIcons);
    onChange({ icon: option });
  }

  return (
    <View style={styles.section}>
      <SectionTitle>{t('categories.editor.appearance')}</SectionTitle>
      <Card style={styles.card}>
        <View role="radiogroup" aria-label={t('categories.editor.color')} style={styles.grid}>
          {SWATCHES.map(({ name, hex }) => (
            <ChoiceTile
              key={name}
              label={t(`categories.colors.${name}`)}
              color={hex}
              selected={hex === color}
              onPress={() => onChange({ color: hex })}
              style={styles.cell}
            />
          ))}
        </View>
        <View role="radiogroup" aria-label={t('categories.editor.icon')} style={styles.grid}>
          {(showsAllIcons ? iconOptions : firstIcons).map((option) => (
            <ChoiceTile
              key={option}
              label={iconLabels[option] ?? option}
              color={color}
              icon={option}
              selected={option === icon}
              onPress={() => selectIcon(option)}
              style={styles.cell}
            />
          ))}
          {!showsAllIcons && (
            <View style={styles.cell}>
              <IconButton
                variant="plain"
                icon="ellipsis"
                iconColor="primary"
                label={t('categories.editor.moreIcons')}
                onPress={() => setIsExpanded(true)}
              />
            </View>
          )}
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing[2] },
  card: { gap: spacing[1], padding: spacing[2] },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing[0.5] },
  // Rounded down, because six exact sixths can exceed the row by a pixel and wrap.
  cell: { alignItems: 'center', width: `${Math.floor(1000 / COLUMN_COUNT) / 10}%` },
});
