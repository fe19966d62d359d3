import type { UnitSystem } from '@coachfit/core';
import { useTranslation } from 'react-i18next';
import { ChoiceField, type Form, NumberField, Row } from '../ui';
import { type AboutYouValues, heightSchema, heightValues } from './aboutYou';

export function useUnitChoices() {
  const { t } = useTranslation();
  return [
    { value: 'metric', label: t('signIn.metric') },
    { value: 'imperial', label: t('signIn.imperial') },
  ] as const;
}

/** Units, year of birth and height, for a form on `aboutYouSchema`. */
export function AboutYouFields({ form }: { form: Omit<Form<AboutYouValues>, 'reset'> }) {
  const { t } = useTranslation();
  const { unitSystem } = form.values;

  function changeUnits(next: UnitSystem) {
    // A height already typed comes along into the other units.
    const heightCm = heightSchema(unitSystem, null).safeParse(form.values).data;
    const { cm, ...imperial } = heightValues(heightCm ?? null);
    const carried = next === 'metric' ? { cm } : imperial;
    form.set({ unitSystem: next, ...(heightCm && next !== unitSystem ? carried : {}) });
  }

  return (
    <>
      <ChoiceField
        look="segmented"
        label={t('signIn.units')}
        options={useUnitChoices()}
        value={unitSystem}
        onChange={changeUnits}
      />
      <NumberField whole label={t('signIn.birthYear')} {...form.field('birthYear')} />
      {unitSystem === 'metric' ? (
        <NumberField label={t('signIn.height')} unit={t('common.units.cm')} {...form.field('cm')} />
      ) : (
        <Row gap="md" align="flex-start">
          <NumberField
            grow
            whole
            label={t('signIn.heightFeet')}
            unit={t('common.units.ft')}
            {...form.field('feet')}
          />
          <NumberField
            grow
            label={t('signIn.heightInches')}
            unit={t('common.units.in')}
            {...form.field('inches')}
          />
        </Row>
      )}
    </>
  );
}
