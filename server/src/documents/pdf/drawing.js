// Draws the shapes of a box on the current page of a PDFKit document.
import {encodeQrCode} from '../qrMatrix.js';
import {COLORS} from './theme.js';

// From the middle of a line to its baseline. All fonts use Onest's value, so that mixed runs align.
const BASELINE_OFFSET_EM = 0.33;

function drawText({pdf, setFillColor}, {x, y, height, properties}) {
  const {text, font, style} = properties;
  setFillColor(style.color);
  pdf
    .font(font)
    .fontSize(style.fontSize)
    .text(text, x, y + height / 2 + style.fontSize * BASELINE_OFFSET_EM, {
      lineBreak: false,
      baseline: 'alphabetic',
    });
}

function drawRectangle({pdf, setFillColor}, {x, y, width, height, properties}) {
  setFillColor(properties.color);
  if (properties.radius) {
    pdf.roundedRect(x, y, width, height, properties.radius).fill();
  } else {
    pdf.rect(x, y, width, height).fill();
  }
}

function drawImage({pdf}, {x, y, width, height, properties}) {
  pdf.image(Buffer.from(properties.bytes), x, y, {width, height});
}

function drawQrCode({pdf}, {x, y, width, properties}) {
  const {data, size} = encodeQrCode(properties.qrPayload);
  pdf
    .save()
    .translate(x, y)
    .scale(width / size);
  pdf.fillColor('white').rect(0, 0, size, size).fill();
  pdf.fillColor('black');
  // One path, because a viewer leaves seams between shapes that are filled separately.
  data.forEach((modules, rowIndex) => {
    let start = modules.indexOf(true);
    while (start >= 0) {
      const end = modules.indexOf(false, start);
      pdf.rect(start, rowIndex, end - start, 1);
      start = modules.indexOf(true, end);
    }
  });
  pdf.fill().restore();
}

function drawCheckMark({pdf}, {x, y, properties: {isDone}}) {
  pdf.save().translate(x, y).lineWidth(0.9);
  pdf.strokeColor(isDone ? COLORS.success : COLORS.controlBorder);
  pdf.circle(5, 6.5, 4.5);
  if (isDone) {
    pdf.moveTo(3, 6.6).lineTo(4.5, 8.1).lineTo(7.2, 5.1);
  }
  pdf.stroke().restore();
}

const DRAW_FUNCTIONS_BY_TYPE = {
  text: drawText,
  rectangle: drawRectangle,
  image: drawImage,
  qrCode: drawQrCode,
  checkMark: drawCheckMark,
};

export function drawBox(pdf, {shapes}) {
  let fillColor;
  // PDFKit parses and writes a color on every call.
  const setFillColor = color => {
    if (color !== fillColor) {
      fillColor = color;
      pdf.fillColor(color);
    }
  };
  for (const shape of shapes) {
    DRAW_FUNCTIONS_BY_TYPE[shape.type]({pdf, setFillColor}, shape);
  }
}
