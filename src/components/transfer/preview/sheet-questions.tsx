import type { ReactNode } from 'react';

import { type Status, STATUSES } from '@contract/vocabulary';

import ChoiceChips from '@/components/ui/choice-chips';
import Notice from '@/components/ui/notice';
import { optionsOf } from '@/components/ui/option';
import Section from '@/components/ui/section';
import { STATUS_LABELS } from '@/constants/labels';
import type { UnitSheetPlan } from '@/lib/imports/plan-unit-sheet';
import type { Conventions } from '@/lib/sheets/questions';
import { guessStatus } from '@/lib/sheets/stage-words';
import { counted, formatCount } from '@/lib/text/counted';

import MeaningRow from './meaning-row';

const MOST_WORDS = 30;
const STATUS_OPTIONS = optionsOf(STATUSES, STATUS_LABELS);

/** What the sheet leaves open, and the stage that each of its words stands for. */
export default function SheetQuestions({
  plan: { questions, stageWords },
  answers,
  onAnswer,
  onStages,
}: {
  plan: UnitSheetPlan;
  answers: Partial<Conventions>;
  onAnswer: (answer: Partial<Conventions>) => void;
  onStages: (stages: [string, Status][]) => void;
}): ReactNode {
  const unknown = stageWords.filter(({ status }) => !status);
  const strangestFirst = [
    ...stageWords.filter(({ word }) => !guessStatus(word)),
    ...stageWords.filter(({ word }) => guessStatus(word)),
  ];
  return (
    <>
      {questions.length > 0 && (
        <Section title="Questions" icon="information-outline" foldable={false}>
          {questions.map(({ topic, text, options }) => (
            <ChoiceChips
              key={topic}
              label={text}
              options={options.map(({ label }, value) => ({ value, label }))}
              value={options.findIndex(({ answer }) => answer[topic] === answers[topic])}
              onChange={(index) => onAnswer(options[index].answer)}
            />
          ))}
        </Section>
      )}
      {stageWords.length > MOST_WORDS && unknown.length > 0 && (
        <Notice
          tone="warning"
          message={`The status column has ${formatCount(stageWords.length)} different words. Check under Columns that it is the right one.`}
          action={{
            label: 'Take the rest as Unbuilt',
            onPress: () => onStages(unknown.map(({ key }) => [key, 'unbuilt'])),
          }}
        />
      )}
      {stageWords.length > 0 && (
        <Section
          title="Stage words"
          icon="water-outline"
          count={stageWords.length}
          ruled
          startFolded={unknown.length === 0}
          testID="section-stage-words"
        >
          {strangestFirst.slice(0, MOST_WORDS).map(({ key, word, rows, status }) => (
            <MeaningRow
              key={key}
              title={word}
              facts={counted(rows, 'row')}
              options={STATUS_OPTIONS}
              value={status}
              onChoose={(chosen) => onStages([[key, chosen]])}
              testID={`row-stage-${key}`}
            />
          ))}
        </Section>
      )}
    </>
  );
}
