import {Chip} from '@components/atoms/Chip';
import {ChipRow} from '@components/atoms/ChipRow';
import {SectionHeader} from '@components/molecules/SectionHeader';
import type {ReactNode} from 'react';

interface FilterChipGroupProps<Id> {
  title: string;
  options: readonly {id: Id; name: string; leading?: ReactNode}[];
  /** Undefined when nothing is selected, which matches every expense. */
  selectedIds: Id[] | undefined;
  onChange(selectedIds: Id[] | undefined): void;
}

export function FilterChipGroup<Id extends string | null>({
  title,
  options,
  selectedIds = [],
  onChange,
}: FilterChipGroupProps<Id>) {
  function toggleOption(id: Id) {
    const newIds = selectedIds.includes(id)
      ? selectedIds.filter(selectedId => selectedId !== id)
      : [...selectedIds, id];
    onChange(newIds.length > 0 ? newIds : undefined);
  }

  if (options.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={title} />
      <ChipRow>
        {options.map(({id, name, leading}) => (
          <Chip
            key={id}
            role="checkbox"
            aria-checked={selectedIds.includes(id)}
            variant={selectedIds.includes(id) ? 'selected' : 'muted'}
            leading={leading}
            label={name}
            onPress={() => toggleOption(id)}
          />
        ))}
      </ChipRow>
    </>
  );
}
