import { z } from 'zod';

import { clamp } from '../../../domain/clamp';
import { IMPLEMENT_LIMITS, MAX_LABEL_LENGTH } from '../../../domain/implements/implementLimits';
import { MOUNTINGS, resolveImplement } from '../../../domain/implements/resolveImplement';
import { CENTIMETERS_PER_METER } from '../../../domain/units/units';

/** Less than the rounding of a displayed value: the operator has not changed it. */
const EQUALITY_TOLERANCE = 0.0005;

// A phone's decimal keypad has no minus sign, so an offset is a distance and a direction.
const OFFSET_FIELD = { unit: 'm', min: 0, max: IMPLEMENT_LIMITS.offsetM.max, hasDirection: true };

/** The single numbers of the form. `scale` converts the stored value to the field's metric `unit`. */
export const NUMBER_FIELDS = {
  antennaXM: OFFSET_FIELD,
  antennaYM: OFFSET_FIELD,
  offsetXM: OFFSET_FIELD,
  lateralOffsetM: OFFSET_FIELD,
  hitchToAxleM: { unit: 'm', ...IMPLEMENT_LIMITS.hitchToAxleM },
  onDelayS: { unit: 's', ...IMPLEMENT_LIMITS.delayS },
  offDelayS: { unit: 's', ...IMPLEMENT_LIMITS.delayS },
  overlapPct: { unit: '%', ...IMPLEMENT_LIMITS.overlapPct },
  boundaryToleranceM: {
    unit: 'cm',
    scale: CENTIMETERS_PER_METER,
    ...IMPLEMENT_LIMITS.boundaryToleranceM,
  },
};
const WIDTH_FIELD = { unit: 'm', ...IMPLEMENT_LIMITS.sectionWidthM };
const createRateField = ({ unit }) => ({ unit, ...IMPLEMENT_LIMITS.rate, isUnbounded: true });

const mapFields = (mapField) =>
  Object.fromEntries(
    Object.entries(NUMBER_FIELDS).map(([name, field]) => [name, mapField(name, field)]),
  );
const readNumbers = (implement) => ({
  ...implement,
  antennaXM: implement.hitchToAntenna.x,
  antennaYM: implement.hitchToAntenna.y,
});
const isSame = (first, second) => Math.abs(first - second) < EQUALITY_TOLERANCE;

/** Whether the implement reports its sections; otherwise the operator may enter one width. */
export const hasReportedSections = ({ profile }) => profile !== null && profile.sections.length > 0;

/**
 * Creates the conversions between an implement, the texts of its form and the operator's edits.
 * An edit is stored only where the form differs from what applies without edits.
 */
export function createImplementForm({ implement, lookAheadS, formatters, t }) {
  const resolveEdits = (edits) =>
    resolveImplement({ id: implement.id, profile: implement.profile, edits, lookAheadS });
  const formatNumber = (value, { unit, scale = 1 }) =>
    formatters.formatInput(value === null ? null : value * scale, unit);

  /** Returns the stored value of `text`, or null when it is not a number within the field's range. */
  function parseNumber(text, { unit, scale = 1, min, max }) {
    const typedValue = formatters.parseInput(text, unit);
    if (typedValue === null) return null;
    const value = typedValue / scale;
    if (value < 0 || value < min - EQUALITY_TOLERANCE || value > max + EQUALITY_TOLERANCE)
      return null;
    return clamp(value, min, max);
  }

  function describeProblem(text, field) {
    if (formatters.parseInput(text, field.unit) === null) {
      return t('validation.number', { example: formatters.formatNumber(1.5) });
    }
    if (field.isUnbounded) return t('validation.rate');
    const [min, max] = [field.min, field.max].map((limit) => limit * (field.scale ?? 1));
    return t('validation.range', {
      min: formatters.formatValue(min, field.unit),
      max: formatters.formatQuantity(max, field.unit),
    });
  }

  const createNumberSchema = (field, isOptional) =>
    z.string().superRefine((text, context) => {
      if ((isOptional && text.trim() === '') || parseNumber(text, field) !== null) return;
      context.addIssue({ code: 'custom', message: describeProblem(text, field) });
    });

  const schema = z.looseObject({
    ...mapFields((_, field) => createNumberSchema(field)),
    label: z
      .string()
      .trim()
      .min(1, t('validation.name'))
      .max(MAX_LABEL_LENGTH, t('validation.nameLength', { max: MAX_LABEL_LENGTH })),
    mounting: z.enum(MOUNTINGS),
    widths: z.array(createNumberSchema(WIDTH_FIELD, !hasReportedSections(implement))),
    rates: z.tuple(
      implement.products.map((product) => createNumberSchema(createRateField(product), true)),
    ),
  });

  function createValues(source) {
    const numbers = readNumbers(source);
    const widths = source.sections.map(({ widthM }) => formatNumber(widthM, WIDTH_FIELD));
    return {
      ...mapFields((name, field) => formatNumber(Math.abs(numbers[name]), field)),
      signs: {
        ...mapFields((name) => (numbers[name] < 0 ? -1 : 1)),
        offsetXM: numbers.offsetXM > 0 ? 1 : -1,
      },
      label: source.label,
      mounting: source.mounting,
      widths: widths.length > 0 ? widths : [''],
      rates: source.products.map((product) =>
        formatNumber(product.defaultRate, createRateField(product)),
      ),
    };
  }

  function readWidths(texts, baseline) {
    if (!hasReportedSections(implement)) {
      const widthM = parseNumber(texts[0], WIDTH_FIELD);
      return widthM === null ? null : [widthM];
    }
    const widthsM = texts.map(
      (text, index) => parseNumber(text, WIDTH_FIELD) ?? implement.sections[index].widthM,
    );
    return widthsM.every((widthM, index) => isSame(widthM, baseline.sections[index].widthM))
      ? null
      : widthsM;
  }

  function readRates(texts, baseline) {
    const entries = implement.products.map((product, index) => {
      const field = createRateField(product);
      const isShown = (rate) => texts[index] === formatNumber(rate, field);
      if (isShown(baseline.products[index].defaultRate)) return [product.id, null];
      return [
        product.id,
        isShown(product.defaultRate) ? product.defaultRate : parseNumber(texts[index], field),
      ];
    });
    return Object.fromEntries(entries);
  }

  /** Returns every edit, null where there is none. A text that is being typed keeps the saved value. */
  function readEdits(values) {
    const baseline = resolveEdits({ mounting: values.mounting });
    const numbers = mapFields((name, field) => {
      const value = parseNumber(values[name], field);
      return value === null
        ? readNumbers(implement)[name]
        : value * (field.hasDirection ? values.signs[name] : 1);
    });
    const { antennaXM, antennaYM, ...edits } = mapFields((name) =>
      isSame(numbers[name], readNumbers(baseline)[name]) ? null : numbers[name],
    );
    return {
      ...edits,
      label: values.label.trim() === implement.reportedLabel ? null : values.label.trim(),
      mounting: values.mounting === resolveEdits({}).mounting ? null : values.mounting,
      hitchToAntenna:
        antennaXM === null && antennaYM === null
          ? null
          : { x: numbers.antennaXM, y: numbers.antennaYM },
      sectionWidthsM: readWidths(values.widths, baseline),
      defaultRates: readRates(values.rates, baseline),
    };
  }

  return {
    schema,
    readEdits,
    getSavedValues: () => createValues(implement),
    /** Returns the values that apply without edits, for the reported mounting or for another. */
    getBaselineValues: (mounting) =>
      createValues({ ...resolveEdits({ mounting }), label: implement.reportedLabel }),
    /** Returns the implement as it would be after saving `values`. */
    createPreview: (values) =>
      resolveEdits(
        Object.fromEntries(Object.entries(readEdits(values)).filter(([, edit]) => edit !== null)),
      ),
  };
}
