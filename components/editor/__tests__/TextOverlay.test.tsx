/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import '@shopify/react-native-skia/jestSetup.js';
import { act } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { renderWithProviders } from '@/__tests__/support/renderWithProviders';
import { loadFonts } from '@/__tests__/support/skia';
import { TextOverlay } from '@/components/editor/TextOverlay';
import { useEditHistory } from '@/hooks/editor/useEditHistory';
import { getEditGeometry } from '@/lib/editor/editGeometry';

const SIZE = { width: 400, height: 200 };
const TEXT = {
  type: 'text',
  id: 'text',
  text: 'Hello',
  color: '#ffffff',
  center: { x: 0.5, y: 0.5 },
  fontSize: 0.1,
  rotationRad: 0,
};

test.each([
  [
    'text-drag',
    { translationX: 0, translationY: 0 },
    { translationX: 100, translationY: -50 },
    { center: { x: 0.75, y: 0.25 } },
  ],
  ['text-pinch', { scale: 1 }, { scale: 2 }, { fontSize: 0.2 }],
  ['text-rotation', { rotation: 0 }, { rotation: 0.5 }, { rotationRad: 0.5 }],
])('the gesture %s changes the selected text', async (testId, startEvent, endEvent, expectedChange) => {
  const source = { size: SIZE, fonts: loadFonts() };
  const reportOperations = jest.fn();
  function Stage() {
    const history = useEditHistory([TEXT]);
    reportOperations(history.operations);
    return (
      <TextOverlay
        {...history}
        source={source}
        geometry={getEditGeometry(SIZE, [])}
        stageSize={SIZE}
        selection="text"
        onSelect={jest.fn()}
      />
    );
  }
  await renderWithProviders(Stage);

  await act(async () =>
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.BEGAN, ...startEvent },
      { state: State.ACTIVE, ...startEvent },
      { state: State.ACTIVE, ...endEvent },
      { state: State.END, ...endEvent },
    ]),
  );

  expect(reportOperations).toHaveBeenLastCalledWith([{ ...TEXT, ...expectedChange }]);
});
