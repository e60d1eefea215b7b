import {useState} from 'react';

import {useServices} from './useServices';

/** Returns one new id for the life of a form, so a double tap on Save writes one row. */
export function useNewId(): string {
  const {generateId} = useServices();
  const [id] = useState(generateId);
  return id;
}
