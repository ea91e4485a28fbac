import HandHeart from 'lucide-react-native/icons/hand-heart';
import Heart from 'lucide-react-native/icons/heart';
import Laugh from 'lucide-react-native/icons/laugh';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';

import { showErrorToast } from '../../ui/overlays/Toast';
import { setReaction } from './api';

export const REACTION_ICONS = {
  love: Heart,
  like: ThumbsUp,
  celebrate: PartyPopper,
  laugh: Laugh,
  idea: Lightbulb,
  thanks: HandHeart,
};

/** @returns {{reaction: string, count: number}[]} The reactions in use, in a fixed order. */
export function countReactions(reactionsByMemberId) {
  const chosen = Object.values(reactionsByMemberId);
  return Object.keys(REACTION_ICONS)
    .map((reaction) => ({ reaction, count: chosen.filter((other) => other === reaction).length }))
    .filter(({ count }) => count > 0);
}

/** Choose `reaction`, or withdraw it if it is the member's current one. */
export function toggleReaction(message, memberId, reaction) {
  setReaction(message.id, message.reactions[memberId] === reaction ? null : reaction).catch(
    showErrorToast,
  );
}
