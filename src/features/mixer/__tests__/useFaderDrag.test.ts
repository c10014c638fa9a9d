import { act, renderHook } from '@testing-library/react-native';

import { useFaderDrag } from '../useFaderDrag';

// fireGestureHandler always completes a gesture, and these tests change the level during one.
jest.mock('react-native-gesture-handler', () => ({ usePanGesture: config => config }));

function renderDrag(overrides = {}) {
  const onChange = jest.fn();
  const props = { level: 0.5, isConfirmed: true, travelWidth: 200, onChange };
  const { result, rerender } = renderHook(useFaderDrag, {
    initialProps: { ...props, ...overrides },
  });
  act(() => result.current.gesture.onActivate({ translationX: 10 }));
  return {
    result,
    onChange,
    setProps: changes => rerender({ ...props, ...changes }),
    dragTo: translationX => act(() => result.current.gesture.onUpdate({ translationX })),
  };
}

it('changes the level by the distance dragged since activation', () => {
  const { dragTo, onChange } = renderDrag();

  dragTo(30);

  expect(onChange.mock.calls).toEqual([[0.6]]);
});

it('lowers the level as soon as a drag past the maximum reverses', () => {
  const { dragTo, onChange } = renderDrag();

  dragTo(300);
  dragTo(280);

  expect(onChange.mock.calls).toEqual([[1], [0.9]]);
});

it('shows a reported level only after the drag ends', () => {
  const { dragTo, setProps, result } = renderDrag();
  dragTo(30);

  setProps({ level: 0.25 });
  expect(result.current.displayedLevel).toBe(0.6);
  act(() => result.current.gesture.onFinalize());
  expect(result.current.displayedLevel).toBe(0.25);
});

it.each([{ level: null }, { isConfirmed: false }])('does not start from %j', overrides => {
  const { dragTo, onChange } = renderDrag(overrides);

  dragTo(30);
  dragTo(50);

  expect(onChange).not.toHaveBeenCalled();
});

it('continues from the new level when the finger rests through an outage', () => {
  const { dragTo, setProps, onChange } = renderDrag();
  dragTo(110);

  setProps({ level: null });
  setProps({ level: 0.25 });
  dragTo(120);
  dragTo(130);

  expect(onChange.mock.calls).toEqual([[1], [0.3]]);
});
