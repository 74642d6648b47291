import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';

import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { User } from '@domain/accounts/user';
import type { ReportTarget } from '@domain/community/contentReport';

import { useBlockActions } from './useBlockActions';

/** The `OptionSheet` options that report `target` and block its `author`. */
export function useModerationOptions(target: ReportTarget, author: User) {
  const navigation = useAppNavigation();
  const { confirmBlock } = useBlockActions();
  return {
    reportOption: {
      label: `Report ${target.type}`,
      icon: Flag,
      onSelect: () =>
        navigation.navigate('ReportContent', { target, authorName: author.displayName }),
    },
    blockOption: {
      label: `Block ${author.displayName}`,
      icon: Ban,
      isDestructive: true,
      onSelect: () => confirmBlock(author),
    },
  };
}
