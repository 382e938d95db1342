import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { describeStringInput } from '../../../isobus/virtualTerminal/presentation/stringInput';
import { useServices } from '../../../stores/servicesContext';
import { FormTextField } from '../../forms/FormTextField';
import { usePool } from '../drawing/poolHooks';
import { EditorFrame } from './EditorFrame';

const MAX_LISTED_CHARACTER_COUNT = 40;
const DIGITS_PATTERN = /^\d+$/;

function createSchema(input, t) {
  const text = z.string().superRefine((value, context) => {
    const characters = input
      .findRefusedCharacters(value)
      .map((character) => character.trim() || t('editor.space'));
    if (characters.length > 0)
      context.addIssue(t('editor.refusedCharacters', { characters: characters.join(' ') }));
  });
  return z.object({ text });
}

/** Edits an Input String within its length, its encoding and its input attributes. */
export function TextEditor({ name, object }) {
  const { t } = useTranslation('virtualTerminal');
  const { virtualTerminal } = useServices();
  const pool = usePool(name);
  const [input] = useState(() => describeStringInput(pool.getObject, object));
  const { control, handleSubmit } = useForm({
    mode: 'onChange',
    defaultValues: { text: input.text },
    resolver: zodResolver(createSchema(input, t)),
  });
  const { length } = useWatch({ control, name: 'text' });
  const submit = handleSubmit(({ text }) => virtualTerminal.commitStringValue(text));
  const { allowedCharacters: characters, maxLength } = input;
  const listsCharacters = characters.length > 0 && characters.length <= MAX_LISTED_CHARACTER_COUNT;
  const allowsOnlyCapitals = characters !== '' && characters === characters.toUpperCase();
  const hints = [
    t('editor.length', { length, maxLength }),
    listsCharacters && t('editor.allowedCharacters', { characters }),
  ];
  return (
    <EditorFrame
      name={name}
      object={object}
      titleKey="editor.textTitle"
      usesKeyboard
      onConfirm={submit}
    >
      <FormTextField
        control={control}
        name="text"
        label={t('editor.textLabel')}
        hint={hints.filter(Boolean).join(' · ')}
        maxLength={maxLength}
        inputMode={DIGITS_PATTERN.test(characters) ? 'numeric' : 'text'}
        autoCapitalize={allowsOnlyCapitals ? 'characters' : 'none'}
        autoCorrect={false}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={submit}
      />
    </EditorFrame>
  );
}
