import { useCallback, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { IconButton, LargeTitle, Screen, SearchField, sizes, spacing } from '../../design-system';
import { useGuideSearch } from '../../providers/useGuideSearch';
import { UndoSnackbar } from '../common/UndoSnackbar';
import { GuideList } from './GuideList';
import { GuideListHeader } from './GuideListHeader';
import { openQuestions } from './guideNavigation';
import { LoggingUnavailableNotice } from './LoggingUnavailableNotice';
import { ReferenceLinks } from './ReferenceLinks';
import { SearchFooter } from './SearchFooter';
import { useGuideFilter } from './useGuideFilter';
import { useGuideSections } from './useGuideSections';

export function GuideScreen() {
  const { t } = useTranslation();
  const { view, selectedCategory, query, updateFilter } = useGuideFilter();
  const deferredQuery = useDeferredValue(query);
  const { results, prepareIndex } = useGuideSearch(deferredQuery);
  const sections = useGuideSections(view, selectedCategory, results);

  const showCategoryServings = useCallback(
    (categoryId: string) => {
      Keyboard.dismiss();
      updateFilter({ view: 'servings', categoryId, query: '' });
    },
    [updateFilter],
  );

  return (
    <Screen>
      <View style={styles.header}>
        <View style={styles.titleLine}>
          <LargeTitle>{t('common.tabs.guide')}</LargeTitle>
          <IconButton
            style={styles.helpButton}
            icon="circle-question-mark"
            label={t('guide.help')}
            onPress={openQuestions}
          />
        </View>
        <SearchField
          label={t('guide.search.label')}
          clearLabel={t('common.clearSearch')}
          value={query}
          onChangeText={(text) => updateFilter({ query: text })}
          onFocus={prepareIndex}
        />
      </View>
      <GuideList
        sections={sections}
        header={
          results ? (
            <LoggingUnavailableNotice />
          ) : (
            <GuideListHeader view={view} selectedCategory={selectedCategory} onChange={updateFilter} />
          )
        }
        footer={
          results ? <SearchFooter query={deferredQuery} resultCount={results.length} /> : <ReferenceLinks />
        }
        scrollResetKey={[view, selectedCategory?.id, deferredQuery].join()}
        onSelectCategory={showCategoryServings}
      />
      <UndoSnackbar avoidsRowButtons />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing[3], paddingHorizontal: sizes.pageMargin, paddingBottom: spacing[3] },
  titleLine: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
  // Centers the button on the title, whose padding is all above it.
  helpButton: { top: spacing[1] },
});
