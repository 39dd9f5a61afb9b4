import {
  sampleOpacity,
  sampleTrackOffset,
  sampleTrackPose,
  type TrackPaths,
  type TrainMotion,
} from '@bora/core';
import { Image, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { corners, type Theme } from '@/constants/theme';
import { useStyleSheet } from '@/hooks/useStyleSheet';
import { TRAIN_IMAGES } from '@/services/map/mapImages';

const MARKER_SIZE = 32;

interface DiagramTrainProps {
  motion: TrainMotion;
  paths: SharedValue<TrackPaths>;
  frameTimeMs: SharedValue<number>;
  isSelected: boolean;
}

export function DiagramTrain({ motion, paths, frameTimeMs, isSelected }: DiagramTrainProps) {
  const styles = useStyleSheet(buildStyles);
  const { trainId, lineId } = motion.position;

  const poseStyle = useAnimatedStyle(() => {
    const nowMs = frameTimeMs.get();
    const path = paths.get()[motion.directionId]!;
    const { x, y, bearing } = sampleTrackPose(path, sampleTrackOffset(motion, nowMs));
    // The image points up, and a bearing of 0 is down the screen.
    const rotate = `${(180 - bearing).toFixed(1)}deg`;
    return {
      opacity: sampleOpacity(motion, nowMs),
      transform: [{ translateX: x }, { translateY: y }, { rotate }],
    };
  });

  return (
    <Animated.View
      aria-hidden
      testID={`diagram-train-${trainId}`}
      style={[styles.marker, poseStyle]}
    >
      {isSelected && <View style={styles.selection} />}
      <Image source={TRAIN_IMAGES[lineId]} fadeDuration={0} style={styles.image} />
    </Animated.View>
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    marker: {
      position: 'absolute',
      top: -MARKER_SIZE / 2,
      left: -MARKER_SIZE / 2,
      width: MARKER_SIZE,
      height: MARKER_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      pointerEvents: 'none',
    },
    selection: {
      ...corners.pill,
      position: 'absolute',
      inset: 0,
      borderWidth: 1.5,
      borderColor: colors.text,
      backgroundColor: colors.border,
    },
    image: { width: 18, height: 26 },
  });
