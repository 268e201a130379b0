import {useCallback, useState} from 'react';
import {BottomSheetPanel, type BottomSheetContent} from './BottomSheetPanel';
import {ModalPortal} from './ModalPortal';

interface BottomSheetProps extends BottomSheetContent {
  isVisible: boolean;
}

/** `children` are mounted only while the sheet is on screen. */
export function BottomSheet(props: BottomSheetProps) {
  // The sheet keeps its last content while it slides out.
  const [shownProps, setShownProps] = useState<BottomSheetProps | null>(null);
  const unmountPanel = useCallback(() => setShownProps(null), []);
  if (props.isVisible && props !== shownProps) {
    setShownProps(props);
  }
  if (!shownProps) {
    return null;
  }
  return (
    <ModalPortal>
      <BottomSheetPanel
        {...shownProps}
        isVisible={props.isVisible}
        onHidden={unmountPanel}
      />
    </ModalPortal>
  );
}
