import HandHeart from 'lucide-react-native/icons/hand-heart';
import Heart from 'lucide-react-native/icons/heart';
import Laugh from 'lucide-react-native/icons/laugh';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';

import { useAction } from '../../ui/controls/useAction';
import { setReaction } from './api';

export const REACTION_ICONS = {
  love: Heart,
  like: ThumbsUp,
  celebrate: PartyPopper,
  laugh: Laugh,
  idea: Lightbulb,
  thanks: HandHeart,
};

/** @returns {{reaction: string, count: number}[]} Those of unblocked members, in a fixed order. */
export function countReactions(reactionsByMemberId, blockedIds) {
  const chosenReactions = Object.entries(reactionsByMemberId)
    .filter(([memberId]) => !blockedIds.has(memberId))
    .map(([, reaction]) => reaction);
  return Object.keys(REACTION_ICONS)
    .map((reaction) => ({
      reaction,
      count: chosenReactions.filter((other) => other === reaction).length,
    }))
    .filter(({ count }) => count > 0);
}

/** @returns A function that chooses a reaction, or withdraws it if it is the member's current one. */
export function useToggleReaction({ id, reactions }, memberId) {
  return useAction((reaction) =>
    setReaction(id, reactions[memberId] === reaction ? null : reaction),
  ).run;
}
