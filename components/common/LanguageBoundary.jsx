import { Fragment, useContext, useState } from 'react';
import { SheetHostContext } from '../../context/SheetHostContext';
import { useAppStore } from '../../hooks/useAppStore';

/**
 * Mounts a screen's content again when the language changes, because components memoize their
 * translated texts. It waits until the screen's sheet has closed, so that no input in it is lost.
 */
const LanguageBoundary = ({ children }) => {
  const language = useAppStore((state) => state.language);
  const notifySheetHost = useContext(SheetHostContext);
  const [mountedLanguage, setMountedLanguage] = useState(language);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (language !== mountedLanguage && !isSheetOpen) {
    setMountedLanguage(language);
  }

  const handleSheetOpenChange = (isOpen) => {
    setIsSheetOpen(isOpen);
    notifySheetHost(isOpen);
  };

  return (
    <SheetHostContext value={handleSheetOpenChange}>
      <Fragment key={mountedLanguage}>{children}</Fragment>
    </SheetHostContext>
  );
};

export default LanguageBoundary;
