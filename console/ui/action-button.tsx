import { Button, Group, Modal, Stack, Text, type ButtonProps } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { useDisclosure } from '@mantine/hooks';
import { notifications } from '@mantine/notifications';
import type { ReactNode } from 'react';
import { useNavigate } from 'react-router';
import { z } from 'zod';
import { refetchLists } from '../api/queries.ts';
import { ErrorAlert } from './query-content.tsx';
import { useSchemaForm, type SchemaFormOptions } from './use-schema-form.ts';

interface ActionProps extends Pick<ButtonProps, 'variant' | 'size' | 'color'> {
  label: string;
  /** What will happen, shown before the staff member confirms. */
  consequence: string;
  successMessage?: string;
  /** Where to go once the action has succeeded. */
  nextPath?: string;
}

interface FormButtonProps<Values, Output>
  extends ActionProps, SchemaFormOptions<Values, Output, unknown> {
  children?: (form: UseFormReturnType<Values>) => ReactNode;
}

/** Opens a dialog with a form. What was typed survives closing the dialog and a failed save. */
export function FormButton<Values extends object, Output>(
  props: FormButtonProps<Values, Output>,
): ReactNode {
  const { label, color, successMessage, nextPath } = props;
  const [isOpen, dialog] = useDisclosure();
  const navigate = useNavigate();
  const { form, submission, handleSubmit } = useSchemaForm({
    ...props,
    async onSubmit(output: Output): Promise<void> {
      await props.onSubmit(output);
      dialog.close();
      form.reset();
      if (successMessage) notifications.show({ message: successMessage });
      await refetchLists();
      if (nextPath) await navigate(nextPath);
    },
  });

  function openDialog(): void {
    if (submission.isError) submission.reset();
    dialog.open();
  }

  return (
    <>
      <Button
        variant={props.variant ?? 'default'}
        size={props.size}
        color={color}
        onClick={openDialog}
      >
        {label}
      </Button>
      <Modal opened={isOpen} onClose={dialog.close} title={label}>
        <form onSubmit={handleSubmit} noValidate>
          <Stack>
            <Text>{props.consequence}</Text>
            {props.children?.(form)}
            <ErrorAlert error={submission.error} />
            <Group justify="flex-end" gap="xs">
              <Button variant="default" onClick={dialog.close}>
                Go back
              </Button>
              <Button type="submit" color={color} loading={submission.isPending}>
                {label}
              </Button>
            </Group>
          </Stack>
        </form>
      </Modal>
    </>
  );
}

export function ConfirmButton({
  onConfirm,
  ...props
}: ActionProps & { onConfirm: () => Promise<unknown> }): ReactNode {
  return <FormButton {...props} schema={z.unknown()} initialValues={{}} onSubmit={onConfirm} />;
}
