import { BlurTargetView, BlurView } from 'expo-blur';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Paper } from '@/domain/memos/papers';
import { useTheme } from '@/hooks/useTheme';

import { PaperArt } from './PaperArt';

/** A fine pattern is gone at a quarter of the blur's range, so the slider is spread over the low end. */
const intensityOf = (softness: number): number => Math.ceil(softness * 0.1 + softness ** 2 * 0.003);

/** The editor's ground. The text lies above it, and stays sharp. */
export function SoftenedPaper({ paper, softness }: { paper: Paper; softness: number }): ReactElement {
  const target = useRef<View>(null);
  const { scheme } = useTheme();
  const art = <PaperArt paper={paper} groundOnly={paper.id === 'ruled'} />;
  return (
    <View testID={`memo-paper-${paper.id}`} style={StyleSheet.absoluteFill}>
      {softness === 0 ? (
        art
      ) : (
        <>
          <BlurTargetView ref={target} style={StyleSheet.absoluteFill}>
            {art}
          </BlurTargetView>
          <BlurView
            testID="memo-blur"
            blurTarget={target}
            blurMethod="dimezisBlurView"
            tint={scheme}
            intensity={intensityOf(softness)}
            style={StyleSheet.absoluteFill}
          />
        </>
      )}
    </View>
  );
}
