import type { SkTypefaceFontProvider } from '@shopify/react-native-skia';
import { useMutation } from '@tanstack/react-query';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ColorPicker } from '@/components/drawing/ColorPicker';
import { DrawingView } from '@/components/drawing/DrawingView';
import { EditorHeader } from '@/components/editor/EditorHeader';
import { OverlayTextInput } from '@/components/editor/OverlayTextInput';
import { PanelHint, PanelRow, PanelSection } from '@/components/editor/ToolPanelParts';
import { MediaBadge } from '@/components/media/MediaBadge';
import { ConfirmSheet } from '@/components/ui/ActionSheet';
import { FittedFrame } from '@/components/ui/FittedFrame';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useServices } from '@/hooks/session/useServices';
import { useDisclosure } from '@/hooks/ui/useDisclosure';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { createStripDrawing, type Strip } from '@/lib/booth/createStripDrawing';
import { SPACING } from '@/lib/theme/metrics';
import { exportDrawing } from '@/services/imaging/exportDrawing';
import type { PickedFile } from '@/services/library/pickPhotos';
import { showErrorToast } from '@/stores/toastStore';

interface StripReviewProps {
  strip: Strip;
  fonts: SkTypefaceFontProvider;
  isSaving: boolean;
  onStyleChange: (change: Partial<Pick<Strip, 'frameColor' | 'caption'>>) => void;
  onRetake: (frameIndex: number) => void;
  onStartOver: () => void;
  onExport: (file: PickedFile) => void;
}

/** Covers the camera with the finished strip, exactly as it will be exported. */
export function StripReview({
  strip,
  fonts,
  isSaving,
  onStyleChange,
  onRetake,
  onStartOver,
  onExport,
}: StripReviewProps): ReactElement {
  const styles = useStyles();
  const { fileStore } = useServices();
  const startOverSheet = useDisclosure();
  const drawing = useMemo(() => createStripDrawing(strip, fonts), [strip, fonts]);
  const exportMutation = useMutation({
    mutationFn: () => exportDrawing(fileStore, drawing, 'strip', 'jpg'),
    onSuccess: (file) => onExport(file),
    onError: (error) => showErrorToast(error),
  });

  return (
    <View style={[StyleSheet.absoluteFill, styles.review]}>
      <EditorHeader
        cancelLabel="Start over"
        onCancel={startOverSheet.onOpen}
        confirmButton={{
          label: 'Next',
          isLoading: exportMutation.isPending || isSaving,
          onPress: exportMutation.mutate,
        }}
      >
        <Text role="heading" variant="headline">
          Your strip
        </Text>
      </EditorHeader>
      <View style={styles.stage}>
        <FittedFrame shape={drawing}>
          {(size) => (
            <>
              <DrawingView drawing={drawing} width={size.width} />
              {drawing.frames.map(({ x, y, width, height }, index) => {
                const scale = size.width / drawing.width;
                return (
                  <Touchable
                    key={index}
                    aria-label={`Retake frame ${index + 1}`}
                    onPress={() => onRetake(index)}
                    style={[
                      styles.frame,
                      { left: x * scale, top: y * scale, width: width * scale, height: height * scale },
                    ]}
                  >
                    <MediaBadge icon="refresh" />
                  </Touchable>
                );
              })}
            </>
          )}
        </FittedFrame>
      </View>
      <PanelSection>
        <PanelHint>Tap a frame to retake it.</PanelHint>
        <ColorPicker
          label="Frame colour"
          color={strip.frameColor}
          onChange={(frameColor) => onStyleChange({ frameColor })}
        />
        <PanelRow>
          <OverlayTextInput
            label="Caption on the strip"
            value={strip.caption}
            onChangeText={(caption) => onStyleChange({ caption })}
          />
        </PanelRow>
      </PanelSection>
      <ConfirmSheet
        {...startOverSheet}
        title="Start over?"
        message="These shots are lost."
        confirmLabel="Discard shots"
        onConfirm={onStartOver}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  review: { paddingBottom: SPACING.md, backgroundColor: colors.mediaBackground },
  stage: { flex: 1, padding: SPACING.lg },
  frame: { position: 'absolute' },
}));
