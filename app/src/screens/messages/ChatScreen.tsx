import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/screenTable';
import { Conversation } from './Conversation';

export function ChatScreen({ route }: ScreenProps<'Chat'>) {
  return <Conversation Frame={Screen} {...route.params} />;
}
