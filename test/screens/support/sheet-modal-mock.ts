import { createElement, useId } from 'react';

const { Portal } = jest.requireActual('@gorhom/portal');
const { BottomSheetModal: InlineModal } = jest.requireActual('@gorhom/bottom-sheet/mock');

export function BottomSheetModal(props: object) {
  const key = useId();
  return createElement(Portal, null, createElement(InlineModal, { ...props, key }));
}
