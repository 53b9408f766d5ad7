import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Card, motion, spacing, Text, useAnnouncement } from '../../design-system';

const ENTERING = FadeIn.duration(motion.durations.medium);

interface OnboardingSlideProps {
  artwork: ReactNode;
  title: string;
  body: string;
  children?: ReactNode;
}

export function OnboardingSlide({ artwork, title, body, children }: OnboardingSlideProps) {
  useAnnouncement(title);
  return (
    <Animated.View entering={ENTERING} style={styles.slide}>
      <Card style={styles.artwork}>{artwork}</Card>
      <Text role="heading" variant="title" scaleRole="control">
        {title}
      </Text>
      <Text variant="bodyLarge" color="textSecondary">
        {body}
      </Text>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  slide: { flexGrow: 1, gap: spacing[2], paddingHorizontal: spacing[1] },
  artwork: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing[5],
    maxHeight: 440,
    marginBottom: spacing[3],
  },
});
