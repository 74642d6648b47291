import {
  countDoneActions,
  PRIORITY_LABELS,
  SEASON_LABELS,
  type PlanAction,
} from '@domain/plan/plan';
import { LAND_USE_LABELS } from '@domain/scores/landUse';

import type { ReportData } from '../readReport';
import {
  drawEmptySection,
  drawMeter,
  drawSectionHeading,
  drawTextBlock,
  getContentWidth,
  GUTTER,
  PAGE_MARGIN,
  type Pdf,
} from './layout';
import { drawTable, type TableColumn } from './table';

const TITLE = 'Restoration plan';

export function drawPlan(pdf: Pdf, { plan, unitSystem }: ReportData): void {
  if (!plan || plan.actions.length === 0) {
    drawEmptySection(pdf, TITLE, 'No plan has been made for this field yet.');
    return;
  }
  const columns: TableColumn<PlanAction>[] = [
    {
      title: 'Task',
      widthShare: 0.52,
      getCell: ({ title, reason }) => [
        ['strong', title],
        ['caption', reason[unitSystem]],
      ],
    },
    {
      title: 'When',
      widthShare: 0.18,
      getCell: ({ season, priority }) => [
        ['body', SEASON_LABELS[season]],
        ['caption', PRIORITY_LABELS[priority]],
      ],
    },
    {
      title: 'NRCS practice',
      widthShare: 0.23,
      getCell: ({ practice }) =>
        practice
          ? [
              ['body', `Code ${practice.code}`],
              ['caption', practice.name],
            ]
          : [['caption', 'None']],
    },
    {
      title: 'Status',
      widthShare: 0.07,
      align: 'right',
      getCell: ({ isDone }) => [isDone ? ['strong', '✓ Done'] : ['caption', 'To do']],
    },
  ];
  const doneCount = countDoneActions(plan);
  const goal = LAND_USE_LABELS[plan.goal].toLowerCase();

  drawSectionHeading(pdf, TITLE, 120);
  drawTextBlock(pdf, [
    ['body', `${doneCount} of ${plan.actions.length} tasks done toward ${goal}.`],
  ]);
  drawMeter(pdf, doneCount / plan.actions.length, {
    x: PAGE_MARGIN,
    y: pdf.y,
    width: getContentWidth(pdf),
  });
  pdf.y += 1.5 * GUTTER;
  drawTable(pdf, columns, plan.actions);
}
