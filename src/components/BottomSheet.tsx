import {BottomSheetPanel, type BottomSheetPanelProps} from './BottomSheetPanel';
import {ModalPortal} from './ModalPortal';

interface BottomSheetProps extends BottomSheetPanelProps {
  isVisible: boolean;
}

/** `children` are mounted only while the sheet is visible. */
export function BottomSheet({isVisible, ...panelProps}: BottomSheetProps) {
  if (!isVisible) {
    return null;
  }
  return (
    <ModalPortal>
      <BottomSheetPanel {...panelProps} />
    </ModalPortal>
  );
}
