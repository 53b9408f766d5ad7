import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, ScrollView, View } from 'react-native';

import { Button, createThemedStyles, FooterBar, IconButton, Screen } from '../../design-system';
import { useDiaryActions } from '../../providers/DiaryProvider';
import { LoggingSlide } from './LoggingSlide';
import { NoticeSlide } from './NoticeSlide';
import { WeekSlide } from './WeekSlide';

const SLIDE_COUNT = 3;

export function OnboardingScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { completeOnboarding } = useDiaryActions();
  const [slideIndex, setSlideIndex] = useState(0);
  const [isAccepted, setIsAccepted] = useState(false);
  const isLastSlide = slideIndex === SLIDE_COUNT - 1;

  // Android's back button shows the previous slide instead of leaving the app.
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSlideIndex(Math.max(slideIndex - 1, 0));
        return slideIndex > 0;
      });
      return () => subscription.remove();
    }, [slideIndex]),
  );

  return (
    <Screen>
      <ScrollView key={slideIndex} contentContainerStyle={styles.content}>
        {slideIndex === 0 && <LoggingSlide />}
        {slideIndex === 1 && <WeekSlide />}
        {isLastSlide && <NoticeSlide isAccepted={isAccepted} onAcceptedChange={setIsAccepted} />}
      </ScrollView>
      <FooterBar bordered={false} style={styles.footer}>
        <View
          accessible
          aria-label={t('onboarding.step', { step: slideIndex + 1, total: SLIDE_COUNT })}
          style={styles.dots}
        >
          {Array.from({ length: SLIDE_COUNT }, (_, index) => (
            <View key={index} style={[styles.dot, index === slideIndex && styles.currentDot]} />
          ))}
        </View>
        <View style={styles.buttons}>
          {slideIndex > 0 && (
            <IconButton
              icon="chevron-left"
              label={t('common.back')}
              onPress={() => setSlideIndex(slideIndex - 1)}
              style={styles.backButton}
            />
          )}
          <Button
            label={t(isLastSlide ? 'onboarding.continue' : 'onboarding.next')}
            disabled={isLastSlide && !isAccepted}
            onPress={isLastSlide ? completeOnboarding : () => setSlideIndex(slideIndex + 1)}
            style={styles.mainButton}
          />
        </View>
      </FooterBar>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  content: { flexGrow: 1, paddingTop: spacing[3], paddingHorizontal: sizes.pageMargin },
  footer: { gap: spacing[4], paddingHorizontal: spacing[5] },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: spacing[2] },
  dot: { width: 7, height: 7, borderRadius: radii.pill, backgroundColor: colors.outlineVariant },
  currentDot: { width: 22, backgroundColor: colors.primary },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: spacing[2] },
  backButton: { width: sizes.button, height: sizes.button },
  mainButton: { flex: 1 },
}));
