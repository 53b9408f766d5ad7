import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Callout, spacing, Text, useAnnouncement } from '../../design-system';
import type { Category } from '../../domain/types';
import { useLocale } from '../../providers/LocaleProvider';
import type { CategoryDeletion } from './useCategoryDeletion';

interface CategoryEditorFooterProps {
  category?: Category;
  deletion: CategoryDeletion;
  onSave: () => void;
  onArchive: () => void;
}

interface DeletionChoicesProps extends Required<Omit<CategoryEditorFooterProps, 'onSave'>> {
  contentsText: string;
}

function DeletionChoices({ category, contentsText, deletion, onArchive }: DeletionChoicesProps) {
  const { t } = useTranslation();
  const { getCategoryName } = useLocale();
  const title = t('categories.deletion.choiceTitle', {
    name: getCategoryName(category),
    contents: contentsText,
  });
  useAnnouncement(title);

  return (
    <>
      <View style={styles.texts}>
        <Text role="heading" variant="heading" scaleRole="control" align="center">
          {title}
        </Text>
        {!category.archived && (
          <Text variant="caption" color="textSecondary" scaleRole="control" align="center">
            {t('categories.deletion.choiceBody')}
          </Text>
        )}
      </View>
      {!category.archived && (
        <Button icon="archive" label={t('categories.deletion.archive')} onPress={onArchive} />
      )}
      <Button
        variant="destructive"
        label={t('categories.deletion.deleteAll')}
        onPress={() => deletion.deleteWithEntries(category, contentsText)}
      />
      <Button variant="text" label={t('common.cancel')} onPress={deletion.cancelDeletion} />
    </>
  );
}

/** Shows Save, or the choices and failures of a deletion, which the footer keeps in view. */
export function CategoryEditorFooter({ category, deletion, onSave, onArchive }: CategoryEditorFooterProps) {
  const { t } = useTranslation();
  const { state } = deletion;

  if (category && state.status === 'choosing') {
    return (
      <DeletionChoices
        category={category}
        contentsText={state.contentsText}
        deletion={deletion}
        onArchive={onArchive}
      />
    );
  }

  return (
    <>
      {category && (state.status === 'readFailed' || state.status === 'writeFailed') && (
        <Callout
          tone="error"
          scaleRole="control"
          message={t(`categories.deletion.${state.status}`)}
          action={{ label: t('categories.deletion.retry'), onPress: () => deletion.startDeletion(category) }}
          actionPosition="below"
        />
      )}
      <Button label={t('common.save')} disabled={state.status === 'busy'} onPress={onSave} />
    </>
  );
}

const styles = StyleSheet.create({ texts: { gap: spacing[1], paddingVertical: spacing[2] } });
