import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { chooseOption } from '../sheets/chooseOption';
import { confirmAndDelete, type DeleteAction } from '../sheets/confirmAndDelete';
import { HeaderButton, StackHeader } from './Header';

interface DetailHeaderProps {
  title: string;
  onEdit: () => void;
  /** The screen closes after the deletion. */
  deleteAction: DeleteAction;
}

/** The header of a record's detail screen: Back, Edit, and a menu with Delete. */
export function DetailHeader({ title, onEdit, deleteAction }: DetailHeaderProps): ReactNode {
  const navigation = useNavigation();
  const { recordNoun } = deleteAction;

  async function handleMenu(): Promise<void> {
    const action = await chooseOption({
      title: `${title} options`,
      options: [
        { value: 'delete', label: `Delete ${recordNoun}`, icon: 'trash-outline', tone: 'error' },
      ],
    });
    if (action === 'delete' && (await confirmAndDelete(deleteAction))) {
      navigation.goBack();
    }
  }

  return (
    <StackHeader title={title}>
      <HeaderButton icon="create-outline" label={`Edit ${recordNoun}`} onPress={onEdit} />
      <HeaderButton icon="ellipsis-horizontal" label="More options" onPress={handleMenu} />
    </StackHeader>
  );
}
