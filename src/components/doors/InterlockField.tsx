import { object, string } from 'yup';

import type { Door } from '@/api/schema.gen';
import {
  Button,
  FormSheet,
  OptionSheet,
  PickerField,
  TextField,
  useFormField,
  useSheet,
} from '@/components/shared';
import { useAllDoors } from '@/hooks/use-doors';

const EXPLANATION = 'Doors in one group open one at a time, like an airlock.';

const groupSchema = object({ groupName: string().trim().required("Enter the group's name.") });

interface InterlockFieldProps {
  name: string;
  doorId: string;
  siteId: string;
}

/** Picks one of the site's interlock groups or names a new one, and lists the door's partners. */
export function InterlockField({ name, doorId, siteId }: InterlockFieldProps) {
  const { value, error, setValue } = useFormField<string | null>(name);
  const doorsQuery = useAllDoors();
  const pickerSheet = useSheet();
  const newGroupSheet = useSheet();
  const partnersByGroup = groupDoorNames(
    doorsQuery.items.filter((door) => door.siteId === siteId && door.id !== doorId),
  );
  const groupNames = [...new Set([...partnersByGroup.keys(), ...(value ? [value] : [])])];

  const selectTypedGroup = ({ groupName }: { groupName: string }) => {
    const typedName = groupName.trim();
    setValue(
      groupNames.find((other) => other.toLowerCase() === typedName.toLowerCase()) ?? typedName,
    );
  };

  return (
    <>
      <PickerField
        label="Interlock group"
        placeholder="No interlock"
        isOptional
        value={value ?? undefined}
        hint={value && doorsQuery.data ? describePartners(partnersByGroup.get(value)) : EXPLANATION}
        error={error}
        onPress={pickerSheet.open}
        onClear={() => setValue(null)}
      />
      <OptionSheet
        {...pickerSheet.props}
        title="Interlock group"
        subtitle={EXPLANATION}
        options={[
          { value: null, label: 'No interlock' },
          ...groupNames.map((groupName) => ({
            value: groupName,
            label: groupName,
            description: partnersByGroup.get(groupName)?.join(', '),
          })),
        ]}
        value={value}
        onSelect={setValue}
        footer={
          <Button
            label="New group"
            icon="add"
            variant="secondary"
            onPress={() => {
              pickerSheet.close();
              newGroupSheet.open();
            }}
          />
        }
      />
      <FormSheet
        {...newGroupSheet.props}
        title="New interlock group"
        submitLabel="Use this group"
        initialValues={{ groupName: '' }}
        validationSchema={groupSchema}
        onSubmit={selectTypedGroup}
      >
        <TextField
          name="groupName"
          label="Group name"
          placeholder="Lab airlock"
          maxLength={60}
          shouldSubmitOnReturn
        />
      </FormSheet>
    </>
  );
}

function groupDoorNames(doors: Door[]): Map<string, string[]> {
  const namesByGroup = new Map<string, string[]>();
  for (const { interlockGroup, name } of doors) {
    if (!interlockGroup) continue;
    namesByGroup.set(interlockGroup, [...(namesByGroup.get(interlockGroup) ?? []), name]);
  }
  return namesByGroup;
}

function describePartners(partnerNames: string[] = []): string {
  if (partnerNames.length === 0) {
    return 'No other door is in this group yet. Choose it on the other doors too.';
  }
  return partnerNames.length === 1
    ? `Opens only while ${partnerNames[0]} is closed.`
    : `Opens only while these doors are closed: ${partnerNames.join(', ')}.`;
}
