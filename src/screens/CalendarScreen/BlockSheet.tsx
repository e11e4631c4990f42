import { useTranslation } from 'react-i18next';

import { getErrorMessage, hasErrorCode } from '../../api';
import { useDeleteBlock, type Block } from '../../api/calendar';
import { BottomSheet, Button, ListGroup, ListRow, Notice, useSnackbar } from '../../components';
import { formatBlockInterval, getBlockTitle } from './blockValues';

export function BlockSheet({ block, onDismiss }: { block: Block; onDismiss(): void }) {
  const { t } = useTranslation();
  const { showMessage } = useSnackbar();
  const mutation = useDeleteBlock();

  function removeBlock() {
    mutation.mutate(block.id, {
      onSettled(_, error) {
        if (!error || hasErrorCode(error, 'not_found')) {
          showMessage(t('calendar.block.removed'));
          onDismiss();
        }
      },
    });
  }

  return (
    <BottomSheet
      title={getBlockTitle(block)}
      onDismiss={onDismiss}
      footer={
        <>
          <Notice message={mutation.error && getErrorMessage(mutation.error)} />
          <Button
            variant="danger"
            label={t('calendar.block.remove')}
            isLoading={mutation.isPending}
            requiresNetwork
            onPress={removeBlock}
          />
        </>
      }
    >
      <ListGroup>
        <ListRow
          icon="calendar-lock-outline"
          title={formatBlockInterval(block)}
          subtitle={t('calendar.block.addHint')}
        />
      </ListGroup>
    </BottomSheet>
  );
}
