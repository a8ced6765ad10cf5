import { useEffect } from 'react';
import { useProfile } from '@hooks/account/useProfile';
import { connectChat } from '@services/chat/connection';

export function ChatConnection() {
  const { id } = useProfile();
  useEffect(() => connectChat(id), [id]);
  return null;
}
