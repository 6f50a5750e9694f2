import arrowLeftIcon from '@iconify-icons/mdi/arrow-left';
import { useIsFocused } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { HeaderBlock } from '@/components/ui/header-block';
import { IconButton } from '@/components/ui/icon-button';
import { SearchField } from '@/components/ui/search-field';
import { SPACING } from '@/constants/tokens';
import { MAX_NAME_LENGTH } from '@/domain/limits';
import type { MenuCategory } from '@/domain/schemas/menu';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useAnnouncement } from '@/hooks/use-announcement';
import { createThemedStyles } from '@/hooks/use-theme';
import { createMenuSearch, listMenuRows } from '@/utils/menu-rows';
import type { MenuRow } from '@/utils/menu-rows';

import { MenuList } from './menu-list';
import { MenuOfflineBanner } from './menu-offline-banner';

const NO_MATCH_TITLE = 'No dishes match';

interface MenuSearchProps {
  categories: MenuCategory[];
  onClose: () => void;
}

/** Covers the full menu, which stays mounted and keeps its scroll offset. */
export function MenuSearch({ categories, onClose }: MenuSearchProps) {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const listRef = useRef<FlashListRef<MenuRow>>(null);
  const [query, setQuery] = useState('');
  // Normalizing every item's text is too slow to repeat on each keystroke.
  const searchMenu = useMemo(() => createMenuSearch(categories), [categories]);
  const rows = listMenuRows(searchMenu(query));

  useAndroidBack(onClose, isFocused);
  useAnnouncement(rows.length === 0 ? NO_MATCH_TITLE : undefined);

  function changeQuery(text: string) {
    listRef.current?.scrollToTop({ animated: false });
    setQuery(text);
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <HeaderBlock>
        <View style={styles.searchRow}>
          <IconButton icon={arrowLeftIcon} aria-label="Close search" onPress={onClose} />
          <SearchField
            placeholder="Search the menu"
            autoFocus
            maxLength={MAX_NAME_LENGTH}
            value={query}
            onChangeText={changeQuery}
            style={styles.searchField}
          />
        </View>
        <MenuOfflineBanner />
      </HeaderBlock>
      <MenuList
        ref={listRef}
        data={rows}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        ListHeaderComponent={<View style={styles.spacer} />}
        ListEmptyComponent={
          <EmptyState
            illustration="plate"
            title={NO_MATCH_TITLE}
            message={`Nothing on this menu mentions “${query.trim()}”.`}
            action={{ label: 'Show all dishes', onPress: () => changeQuery('') }}
          />
        }
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { backgroundColor: colors.canvas },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  searchField: { flex: 1 },
  spacer: { height: SPACING.sm },
}));
