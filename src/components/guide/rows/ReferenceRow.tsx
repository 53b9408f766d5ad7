import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconBadge, ListRow, spacing } from '../../../design-system';
import type { GuideRecord } from '../../../providers/guideRecords';
import { useLocale } from '../../../providers/LocaleProvider';
import { CategoryBadge } from '../../common/CategoryBadge';
import { DishRow } from './DishRow';
import { QuestionRow } from './QuestionRow';
import { ROW_BADGE_SIZE } from './rowMetrics';

interface ReferenceRowProps {
  record: Exclude<GuideRecord, { type: 'food' }>;
  /** A question that is the best match shows its answer. */
  isFirstRow: boolean;
  onSelectCategory: (categoryId: string) => void;
}

/** The row of a record that has no + button. */
export const ReferenceRow = memo(function ReferenceRow({
  record,
  isFirstRow,
  onSelectCategory,
}: ReferenceRowProps) {
  const { t } = useTranslation();
  const { getCategoryName } = useLocale();

  switch (record.type) {
    case 'dish':
      return <DishRow dish={record.dish} />;
    case 'question':
      return (
        <QuestionRow
          leading={<IconBadge icon="circle-question-mark" size={ROW_BADGE_SIZE} />}
          question={record.question}
          isExpandedByDefault={isFirstRow}
        />
      );
    case 'category':
      return (
        <ListRow
          leading={<CategoryBadge category={record.category} size={ROW_BADGE_SIZE} />}
          title={getCategoryName(record.category)}
          subtitle={t('guide.category.kind')}
          onPress={() => onSelectCategory(record.category.id)}
        />
      );
    case 'idea':
      return (
        <View style={styles.idea}>
          <ListRow
            leading={
              <View style={styles.ideaBadge}>
                <IconBadge icon="lightbulb" color={record.category.color} size={ROW_BADGE_SIZE} />
              </View>
            }
            title={record.idea.title}
            subtitle={record.idea.body}
          />
        </View>
      );
  }
});

const styles = StyleSheet.create({
  idea: { paddingVertical: spacing[1] },
  ideaBadge: { alignSelf: 'flex-start', paddingTop: spacing[1] },
});
