import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import Chip from '../../components/common/Chip';
import HorizontalScroller from '../../components/common/HorizontalScroller';
import BackHeader from '../../components/layout/BackHeader';
import Screen from '../../components/layout/Screen';
import NameList from '../../components/names/NameList';
import { getKindTexts } from '../../components/names/nameTexts';
import EmptyState from '../../components/states/EmptyState';
import QueryPlaceholder from '../../components/states/QueryPlaceholder';
import { listMergeCandidates, NameKind } from '../../domain/names';
import { useLogQuery } from '../../hooks/useLogQuery';
import RenameSheet from '../sheets/rename';

/** The Names screen: the names of one kind, each of which opens the sheet that renames it. */
const NamesScreen = ({ navigation }) => {
  const [kind, setKind] = useState(NameKind.LOCATION);
  const [sheetProps, setSheetProps] = useState(null);
  const query = useLogQuery(['names', kind], ({ nameService }) => nameService.listNames(kind), {
    // The names of the previous kind must not appear under the new kind's chip.
    placeholderData: undefined,
  });

  const openSheet = (entry) => {
    Keyboard.dismiss();
    setSheetProps({ entry, mergeCandidates: listMergeCandidates(query.data, entry) });
  };

  const renderNames = () => {
    if (!query.data) {
      return (
        <QueryPlaceholder
          query={query}
          errorTitle={t`Could not load the names`}
          loadingLabel={t`Loading the names`}
        />
      );
    }
    if (query.data.length === 0) {
      const { emptyTitle, emptyMessage } = getKindTexts(kind);
      return <EmptyState title={emptyTitle} message={emptyMessage} />;
    }
    return <NameList key={kind} entries={query.data} onRename={openSheet} />;
  };

  return (
    <Screen>
      <BackHeader title={t`Names`} onBack={navigation.goBack}>
        <HorizontalScroller role="radiogroup" aria-label={t`Kind of name`}>
          {Object.values(NameKind).map((option) => (
            <Chip
              key={option}
              role="radio"
              label={getKindTexts(option).label}
              isSelected={option === kind}
              onPress={() => setKind(option)}
            />
          ))}
        </HorizontalScroller>
      </BackHeader>
      {renderNames()}
      {sheetProps && <RenameSheet {...sheetProps} onClose={() => setSheetProps(null)} />}
    </Screen>
  );
};

export default NamesScreen;
