import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

/** The three ways to get a property or a group, in the shape of ActionSheet's `actions`. */
export function useSpaceEntryActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return [
    {
      label: t('home.createProperty'),
      description: t('home.createPropertyDescription'),
      icon: 'home-plus-outline',
      tone: 'success',
      onPress: () => navigation.navigate('CreateProperty'),
    },
    {
      label: t('home.joinWithCode'),
      description: t('home.joinWithCodeDescription'),
      icon: 'key-outline',
      tone: 'info',
      onPress: () => navigation.navigate('Join'),
    },
    {
      label: t('home.newFriendGroup'),
      description: t('home.newFriendGroupDescription'),
      icon: 'account-group-outline',
      tone: 'purple',
      onPress: () => navigation.navigate('CreateGroup'),
    },
  ];
}
