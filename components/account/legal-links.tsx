import documentIcon from '@iconify-icons/mdi/file-document-outline';
import openIcon from '@iconify-icons/mdi/open-in-new';
import shieldIcon from '@iconify-icons/mdi/shield-account-outline';

import { Block } from '@/components/ui/block';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { useLegalLinks } from '@/hooks/use-legal-links';

export function LegalLinks() {
  const { openPrivacyPolicy, openTerms } = useLegalLinks();
  const trailing = <Icon icon={openIcon} size={20} color="textSecondary" />;

  return (
    <Block hasRows>
      <ListRow
        role="link"
        icon={shieldIcon}
        title="Privacy policy"
        trailing={trailing}
        onPress={openPrivacyPolicy}
      />
      <ListRow
        role="link"
        icon={documentIcon}
        title="Terms of service"
        trailing={trailing}
        onPress={openTerms}
      />
    </Block>
  );
}
