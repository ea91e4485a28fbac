import HandHeart from 'lucide-react-native/icons/hand-heart';
import Heart from 'lucide-react-native/icons/heart';
import Laugh from 'lucide-react-native/icons/laugh';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';

import { useOptimisticValue } from '../../api/optimistic';
import { useOptimisticAction } from '../../ui/controls/useAction';
import { setReaction } from './api';

export const REACTION_ICONS = {
  love: Heart,
  like: ThumbsUp,
  celebrate: PartyPopper,
  laugh: Laugh,
  idea: Lightbulb,
  thanks: HandHeart,
};

/** @returns {{reaction: string, count: number}[]} In a fixed order. */
export function countReactions(reactionsByMemberId) {
  const chosenReactions = Object.values(reactionsByMemberId);
  return Object.keys(REACTION_ICONS)
    .map((reaction) => ({
      reaction,
      count: chosenReactions.filter((other) => other === reaction).length,
    }))
    .filter(({ count }) => count > 0);
}

/**
 * @returns `reactions` by member id, with the member's unsaved one, and `toggleReaction`, which
 *   chooses a reaction or withdraws her current one.
 */
export function useReactions({ id, reactions }, memberId) {
  const ownReaction = useOptimisticValue('reaction', id, reactions[memberId]);
  const toggleReaction = useOptimisticAction((reaction) =>
    setReaction(id, ownReaction === reaction ? null : reaction),
  );
  return { reactions: { ...reactions, [memberId]: ownReaction }, toggleReaction };
}
