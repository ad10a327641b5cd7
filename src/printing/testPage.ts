import type { TemplateElement } from '../models/printTemplate';
import type { PrintDocument, Template } from './template/template';

const CONTINUOUS_HEIGHT_MM = 50;
const DEFAULT_FRAME_THICKNESS_MM = 0.3;
const TICK_THICKNESS_MM = 0.2;
const LABEL_WIDTH_MM = 8;
const TEXT_INSET_MM = 12;
const TEXT_LINE_HEIGHT_MM = 5;

export type TestPageText = {
  title: string;
  detailLines: string[];
  language: PrintDocument['language'];
};

/**
 * Builds a page with the paper, margins and custom commands of `paper`, so its frame is laid
 * out exactly as a document's frame. The rulers show millimetres from the paper's edges.
 */
export function buildTestPage(
  paper: Template,
  text: TestPageText,
): { template: Template; document: PrintDocument } {
  const { margins, frameThicknessMm } = paper.body;
  const widthMm = paper.paperWidthMm - margins.leftMm - margins.rightMm;
  const heightMm =
    paper.paperHeightMm === null
      ? CONTINUOUS_HEIGHT_MM
      : paper.paperHeightMm - margins.topMm - margins.bottomMm;
  const lines = [text.title, ...text.detailLines];
  const elements = [
    ...getTicks(margins.leftMm, widthMm).flatMap(buildHorizontalTick),
    ...getTicks(margins.topMm, heightMm).flatMap(buildVerticalTick),
    ...lines
      .map((_, index) => buildTextLine(index, widthMm))
      .filter(line => line.yMm + TEXT_LINE_HEIGHT_MM < heightMm),
  ];

  const body = {
    ...paper.body,
    frameThicknessMm: frameThicknessMm || DEFAULT_FRAME_THICKNESS_MM,
    header: [{ heightMm, elements }],
    detailRow: null,
    noDetails: [],
    summary: [],
    footer: [],
  };
  // The lines are fields, so that a printer's name is never read as a placeholder.
  const fields = Object.fromEntries(
    lines.map((line, index) => [`line${index}`, line]),
  );
  return {
    template: { ...paper, shrinkToFit: true, body },
    document: { title: text.title, language: text.language, fields, rows: [] },
  };
}

type Tick = { positionMm: number; lengthMm: number; label: string | null };

/** Returns a tick for each whole millimetre of the paper between `marginMm` and `marginMm + spanMm`. */
function getTicks(marginMm: number, spanMm: number): Tick[] {
  const ticks: Tick[] = [];
  for (
    let paperMm = Math.floor(marginMm) + 1;
    paperMm + 1 <= marginMm + spanMm;
    paperMm++
  ) {
    const positionMm = paperMm - marginMm;
    const hasLabel =
      paperMm % 10 === 0 &&
      positionMm > LABEL_WIDTH_MM &&
      positionMm < spanMm - LABEL_WIDTH_MM / 2;
    ticks.push({
      positionMm,
      lengthMm: paperMm % 10 === 0 ? 4 : paperMm % 5 === 0 ? 3 : 2,
      label: hasLabel ? String(paperMm) : null,
    });
  }
  return ticks;
}

function buildHorizontalTick({
  positionMm,
  lengthMm,
  label,
}: Tick): TemplateElement[] {
  return [
    {
      type: 'rectangle',
      xMm: positionMm,
      yMm: 0,
      widthMm: TICK_THICKNESS_MM,
      heightMm: lengthMm,
    },
    ...buildTickLabel(label, positionMm - LABEL_WIDTH_MM / 2, lengthMm + 0.3),
  ];
}

function buildVerticalTick({
  positionMm,
  lengthMm,
  label,
}: Tick): TemplateElement[] {
  return [
    {
      type: 'rectangle',
      xMm: 0,
      yMm: positionMm,
      widthMm: lengthMm,
      heightMm: TICK_THICKNESS_MM,
    },
    ...buildTickLabel(label, lengthMm - 1, positionMm - 1.5),
  ];
}

function buildTickLabel(
  text: string | null,
  xMm: number,
  yMm: number,
): TemplateElement[] {
  return text === null
    ? []
    : [
        {
          type: 'text',
          text,
          xMm,
          yMm,
          widthMm: LABEL_WIDTH_MM,
          fontSizePt: 7,
          align: 'center',
        },
      ];
}

function buildTextLine(index: number, contentWidthMm: number): TemplateElement {
  return {
    type: 'text',
    text: `{line${index}}`,
    xMm: TEXT_INSET_MM,
    yMm: TEXT_INSET_MM + index * TEXT_LINE_HEIGHT_MM,
    widthMm: contentWidthMm - TEXT_INSET_MM - 2,
    fontSizePt: index === 0 ? 11 : 9,
    weight: index === 0 ? 'bold' : 'regular',
  };
}
