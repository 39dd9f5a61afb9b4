import {
  getLine,
  sampleOpacity,
  sampleTrackOffset,
  type Direction,
  type TrainMotion,
} from '@bora/core';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { useState } from 'react';
import { Icon } from '@/components/common/Icon';
import { network } from '@/constants/network';
import { corners } from '@/constants/theme';
import { useTrainAnimation } from '@/hooks/map/useTrainAnimation';
import { isTrainApproaching, type ApproachWindow } from '@/services/map/approachWindow';

export const APPROACH_TRAIN_SIZE = { width: 34, height: 20 };
export const TARGET_RING_SIZE = 16;
/** The bright track ahead of a train is scaled from this width, which needs no layout pass. */
const REMAINDER_WIDTH = 100;
/** The fraction of a segment over which a train fades at each end of its approach. */
const FADE_OFFSET = 0.1;

interface ApproachTrainsProps {
  direction: Direction;
  approach: ApproachWindow;
}

/** Fills a track whose ends are the first and last stations of `approach`. */
export function ApproachTrains({ direction, approach }: ApproachTrainsProps) {
  const [trackWidth, setTrackWidth] = useState(0);
  const { motions, frameTimeMs } = useTrainAnimation((position) =>
    isTrainApproaching(position, direction, approach),
  );

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
    >
      {motions.map((motion) => (
        <ApproachTrain
          key={motion.markerId}
          motion={motion}
          frameTimeMs={frameTimeMs}
          approach={approach}
          segmentWidth={trackWidth / (approach.stationIds.length - 1)}
        />
      ))}
    </View>
  );
}

interface ApproachTrainProps {
  motion: TrainMotion;
  frameTimeMs: SharedValue<number>;
  approach: ApproachWindow;
  segmentWidth: number;
}

function ApproachTrain({ motion, frameTimeMs, approach, segmentWidth }: ApproachTrainProps) {
  const { trainId, lineId } = motion.position;
  const { colour, textColour } = getLine(network, lineId);
  const { startIndex, targetIndex } = approach;

  const offset = useDerivedValue(() => sampleTrackOffset(motion, frameTimeMs.get()) - startIndex);
  const poseStyle = useAnimatedStyle(() => {
    const overshoot = Math.max(-offset.get(), offset.get() - targetIndex);
    const edgeOpacity = interpolate(overshoot, [0, FADE_OFFSET], [1, 0], 'clamp');
    return {
      opacity: sampleOpacity(motion, frameTimeMs.get()) * edgeOpacity,
      transform: [{ translateX: offset.get() * segmentWidth }],
    };
  });
  const remainderStyle = useAnimatedStyle(() => {
    const length = (targetIndex - offset.get()) * segmentWidth - TARGET_RING_SIZE / 2;
    return { transform: [{ scaleX: Math.max(1, length) / REMAINDER_WIDTH }] };
  });

  return (
    <Animated.View testID={`approach-train-${trainId}`} style={[styles.marker, poseStyle]}>
      <Animated.View style={[styles.remainder, { backgroundColor: textColour }, remainderStyle]} />
      <View style={[styles.train, { backgroundColor: textColour }]}>
        <Icon name="subway" size={14} style={{ color: colour }} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    left: -APPROACH_TRAIN_SIZE.width / 2,
    right: 0,
    justifyContent: 'center',
  },
  train: {
    ...corners.pill,
    ...APPROACH_TRAIN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  remainder: {
    position: 'absolute',
    left: APPROACH_TRAIN_SIZE.width / 2,
    width: REMAINDER_WIDTH,
    height: 3,
    transformOrigin: 'left',
  },
});
