/** The category of an expense saved without one. It cannot be deleted or archived. */
export const OTHER_CATEGORY_ID = 'other';

/** The ids are fixed, so the built-in rows of two journals merge without duplicates. */
export const BUILT_IN_CATEGORIES = [
  {id: 'dining', name: 'Dining', icon: 'utensils', color: 'orange'},
  {id: 'groceries', name: 'Groceries', icon: 'basketShopping', color: 'green'},
  {id: 'coffee', name: 'Coffee', icon: 'mugHot', color: 'brown'},
  {id: 'transport', name: 'Transport', icon: 'trainSubway', color: 'blue'},
  {id: 'shopping', name: 'Shopping', icon: 'bagShopping', color: 'pink'},
  {id: 'health', name: 'Health', icon: 'heartPulse', color: 'teal'},
  {id: 'travel', name: 'Travel', icon: 'plane', color: 'cyan'},
  {id: 'entertainment', name: 'Entertainment', icon: 'ticket', color: 'magenta'},
  {id: 'housing', name: 'Housing', icon: 'house', color: 'indigo'},
  {id: 'utilities', name: 'Utilities', icon: 'bolt', color: 'amber'},
  {id: 'subscriptions', name: 'Subscriptions', icon: 'repeat', color: 'purple'},
  {id: OTHER_CATEGORY_ID, name: 'Other', icon: 'shapes', color: 'slate'},
] as const;

export const BUILT_IN_KINDS = [
  {id: 'need', name: 'Need'},
  {id: 'want', name: 'Want'},
  {id: 'treat', name: 'Treat'},
  {id: 'impulse', name: 'Impulse'},
  {id: 'gift', name: 'Gift'},
] as const;

/** Matches a built-in label only while the user has not renamed it. */
export function findBuiltInLabel<BuiltIn extends {id: string; name: string}>(
  builtIns: readonly BuiltIn[],
  {id, name}: {id: string; name: string},
) {
  return builtIns.find(builtIn => builtIn.id === id && builtIn.name === name);
}
