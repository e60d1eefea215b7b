import {AppText} from '@components/atoms/AppText';
import {Button} from '@components/atoms/Button';
import {Icon} from '@components/atoms/Icon';
import {EmptyState} from '@components/molecules/EmptyState';
import type {IllustrationProps} from '@components/molecules/Illustration';
import {ListRow} from '@components/molecules/ListRow';
import {RowGroup} from '@components/molecules/RowGroup';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {QueryView} from '@components/organisms/QueryView';
import {StackScreenLayout} from '@components/templates/StackScreenLayout';
import type {LabelField} from '@db/queries/maintenanceQueries';
import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import type {EditableLabel} from '@screens/partials/LabelForm';
import {useCountExpensesByLabelQuery} from '@store/endpoints/labelEndpoints';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

interface LabelListLayoutProps<Label> extends PropsWithChildren {
  title: string;
  description: string;
  /** The field of an expense that refers to these labels. */
  labelField: LabelField;
  labels: readonly Label[];
  emptyState?: {title: string; illustration: IllustrationProps};
  addAction: {label: string; onPress(): void};
  renderTile(label: Label): ReactNode;
  onSelect(label: NoInfer<Label>): void;
}

/** The screen that lists categories, kinds or pay-with sources, with the archived ones last. */
export function LabelListLayout<Label extends EditableLabel>({
  title,
  description,
  labelField,
  labels,
  emptyState,
  addAction,
  renderTile,
  onSelect,
  children,
}: LabelListLayoutProps<Label>) {
  const {t} = useTranslation();
  const query = useCountExpensesByLabelQuery(labelField);
  const activeLabels = labels.filter(label => !label.archived);
  const archivedLabels = labels.filter(label => label.archived);

  function renderRow(label: Label) {
    const count = query.data?.[label.id];
    return (
      <ListRow
        key={label.id}
        title={label.name}
        subtitle={count ? t('expenses.count', {count}) : t('labels.unused')}
        leading={renderTile(label)}
        trailing={<Icon icon={faChevronRight} size={12} color="textSecondary" />}
        onPress={() => onSelect(label)}
      />
    );
  }

  return (
    <StackScreenLayout title={title} footer={<Button icon={faPlus} {...addAction} />}>
      {emptyState && labels.length === 0 ? (
        <EmptyState message={description} {...emptyState} />
      ) : (
        <QueryView query={query} skeleton={{rowCount: 5}}>
          {() => (
            <>
              <AppText variant="bodySmall" color="textSecondary" style={styles.description}>
                {description}
              </AppText>
              {activeLabels.length > 0 && <RowGroup>{activeLabels.map(renderRow)}</RowGroup>}
              {archivedLabels.length > 0 && (
                <>
                  <SectionHeader title={t('labels.archivedSection')} />
                  <RowGroup>{archivedLabels.map(renderRow)}</RowGroup>
                </>
              )}
            </>
          )}
        </QueryView>
      )}
      {children}
    </StackScreenLayout>
  );
}

const styles = StyleSheet.create({
  description: {paddingHorizontal: 4},
});
