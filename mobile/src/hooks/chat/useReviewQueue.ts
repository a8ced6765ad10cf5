import { useQuery } from '@tanstack/react-query';
import { useProfile } from '@hooks/account/useProfile';
import { reviewQueueQuery } from '@services/chat/moderation';

export const useReviewQueue = () =>
  useQuery({ ...reviewQueueQuery, enabled: useProfile().isModerator });
