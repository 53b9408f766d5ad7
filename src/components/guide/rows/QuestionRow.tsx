import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Question } from '../../../content/questions';
import { Icon, PressableSurface, sizes, spacing, Text } from '../../../design-system';

interface QuestionRowProps {
  question: Question;
  /** Applies until the user toggles the row. */
  isExpandedByDefault: boolean;
  leading?: ReactNode;
}

export function QuestionRow({
  question: { question, answer },
  isExpandedByDefault,
  leading,
}: QuestionRowProps) {
  const [expandedOverride, setExpandedOverride] = useState<boolean | null>(null);
  const isExpanded = expandedOverride ?? isExpandedByDefault;

  return (
    <View>
      <PressableSurface
        feedback="highlight"
        aria-label={question}
        aria-expanded={isExpanded}
        onPress={() => setExpandedOverride(!isExpanded)}
        style={styles.button}
      >
        {leading}
        <Text variant="bodyStrong" style={styles.question}>
          {question}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textSecondary" />
      </PressableSurface>
      {isExpanded && (
        <Text color="textSecondary" style={styles.answer}>
          {answer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[3],
    minHeight: sizes.listRow,
    paddingVertical: spacing[3],
    paddingHorizontal: spacing[4],
  },
  question: { flex: 1 },
  answer: { paddingHorizontal: spacing[4], paddingBottom: spacing[4] },
});
