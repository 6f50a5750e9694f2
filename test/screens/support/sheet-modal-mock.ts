import { createElement } from 'react';

const { Portal } = jest.requireActual('@gorhom/portal');
const { BottomSheetModal: InlineModal } = jest.requireActual('@gorhom/bottom-sheet/mock');

export function BottomSheetModal(props: object) {
  return createElement(Portal, null, createElement(InlineModal, props));
}
