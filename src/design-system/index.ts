export type { ColorScheme, ColorToken } from './tokens/colors';
export { fontAssets } from './tokens/fontAssets';
export { motion, opacities, radii, sizes, spacing } from './tokens/primitives';
export { SWATCHES, type Swatch, type SwatchName } from './tokens/swatches';
export {
  fontFamilies,
  fontScaleCaps,
  typography,
  type FontScaleRole,
  type TextVariant,
} from './tokens/typography';

export { createThemedStyles } from './theme/createThemedStyles';
export { getSwatchColors, useSwatchColors } from './theme/swatchColors';
export { ThemeProvider, useTheme } from './theme/ThemeProvider';
export type { SwatchColors, Theme } from './theme/themes';

export type { Action } from './components/action';
export { AddButton } from './components/AddButton';
export { BaseTextInput } from './components/BaseTextInput';
export { BrandMark } from './components/BrandMark';
export { Button } from './components/Button';
export { Callout } from './components/Callout';
export { Card } from './components/Card';
export { CardSegment } from './components/CardSegment';
export { Chip } from './components/Chip';
export { ChipGroup } from './components/ChipGroup';
export { ChoiceTile } from './components/ChoiceTile';
export { Divider } from './components/Divider';
export { EmptyState } from './components/EmptyState';
export { FieldError } from './components/FieldError';
export { FooterBar } from './components/FooterBar';
export { FormScreen } from './components/FormScreen';
export { HorizontalScroller } from './components/HorizontalScroller';
export { Icon } from './components/Icon';
export { IconBadge } from './components/IconBadge';
export { IconButton } from './components/IconButton';
export { CATEGORY_ICON_NAMES, isIconName, resolveIconName, type IconName } from './components/iconRegistry';
export { LargeTitle } from './components/LargeTitle';
export { ListGroup } from './components/ListGroup';
export { ListRow } from './components/ListRow';
export { LoadingState } from './components/LoadingState';
export { PageHeader } from './components/PageHeader';
export { PressableSurface } from './components/PressableSurface';
export { ProgressBar } from './components/ProgressBar';
export { ProgressRing } from './components/ProgressRing';
export { RadialChart, type RadialSegment } from './components/RadialChart';
export { Screen } from './components/Screen';
export { ScrollScreen } from './components/ScrollScreen';
export { SearchField } from './components/SearchField';
export { SectionTitle } from './components/SectionTitle';
export { SegmentedControl } from './components/SegmentedControl';
export { CheckboxRow, RadioRow } from './components/SelectionRow';
export { Snackbar } from './components/Snackbar';
export { Stepper } from './components/Stepper';
export { StepperCard } from './components/StepperCard';
export { Switch, SwitchRow } from './components/Switch';
export { Text, type TextProps } from './components/Text';
export { TextField } from './components/TextField';
export { announceMessage, useAnnouncement } from './components/useAnnouncement';
export { useFocusState } from './components/useFocusState';
export { useFontScale } from './components/useFontScale';
export { usePageContentStyle } from './components/usePageContentStyle';
export { useSpringValue } from './components/useSpringValue';
