import {UNITS} from '@smetka/domain/industries/units';
import {calculateRoom} from '@smetka/domain/room';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {createId} from '../../changes.js';
import {dimensionSchema} from '../../forms/estimateSchemas.js';
import {useErrorText} from '../useErrorText.js';
import {useFormat} from '../useFormat.js';

const EMPTY_ROOM = {length: '', width: '', height: '', openings: []};

// One room gives the quantities of several lines, so its typed dimensions last until the app closes.
const roomsByOrderId = new Map();

const parseMillimetres = text => dimensionSchema.safeParse(text).data ?? null;

/**
 * The room calculator of an order. A field is `{name, label, value, errorText, onChange(text)}`.
 * A result is `{key, label, qty, unit, text}`, and its `qty` is null until its dimensions are valid.
 */
export function useRoomCalculator(orderId) {
  const {t} = useTranslation();
  const {formatDecimal, language} = useFormat();
  const getErrorText = useErrorText();
  const [room, setRoom] = useState(roomsByOrderId.get(orderId) ?? EMPTY_ROOM);

  function updateRoom(fields) {
    roomsByOrderId.set(orderId, {...room, ...fields});
    setRoom(roomsByOrderId.get(orderId));
  }

  const buildFields = (texts, labels, updateTexts) =>
    Object.entries(labels).map(([name, label]) => {
      const issue = dimensionSchema.safeParse(texts[name]).error?.issues[0];
      return {
        name,
        label,
        value: texts[name],
        errorText: issue && getErrorText(issue.message),
        onChange: text => updateTexts({[name]: text}),
      };
    });

  const openings = room.openings.map(opening => ({
    id: opening.id,
    fields: buildFields(
      opening,
      {
        width: t('estimate.room.openingWidth'),
        height: t('estimate.room.openingHeight'),
      },
      fields =>
        updateRoom({
          openings: room.openings.map(other =>
            other === opening ? {...opening, ...fields} : other,
          ),
        }),
    ),
    removeOpening: () =>
      updateRoom({openings: room.openings.filter(other => other !== opening)}),
  }));
  const hasInvalidOpening = openings.some(({fields}) =>
    fields.some(field => field.errorText),
  );
  const {floorArea, wallArea, perimeter, hasExcessOpenings} = calculateRoom({
    length: parseMillimetres(room.length),
    width: parseMillimetres(room.width),
    height: parseMillimetres(room.height),
    openings: room.openings.map(({width, height}) => ({
      width: parseMillimetres(width),
      height: parseMillimetres(height),
    })),
  });
  const buildResult = (key, label, qty, {[language]: unit}) => ({
    key,
    label,
    qty: qty || null,
    unit,
    text: qty ? `${formatDecimal(qty)} ${unit}` : '—',
  });

  return {
    fields: buildFields(
      room,
      {
        length: t('estimate.room.length'),
        width: t('estimate.room.width'),
        height: t('estimate.room.height'),
      },
      updateRoom,
    ),
    openings,
    openingsErrorText: hasExcessOpenings
      ? t('estimate.room.excessOpenings')
      : undefined,
    addOpening: () =>
      updateRoom({
        openings: [...room.openings, {id: createId(), width: '', height: ''}],
      }),
    results: [
      buildResult(
        'floorArea',
        t('estimate.room.floorArea'),
        floorArea,
        UNITS.squareMetre,
      ),
      buildResult(
        'wallArea',
        t('estimate.room.wallArea'),
        hasInvalidOpening ? null : wallArea,
        UNITS.squareMetre,
      ),
      buildResult(
        'perimeter',
        t('estimate.room.perimeter'),
        perimeter,
        UNITS.linearMetre,
      ),
    ],
  };
}
