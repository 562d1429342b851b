import {
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode
} from 'react';
import { useApp } from '@/components/hooks/use-app';
import { useLog } from '@/components/hooks/use-log';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { View } from '@/components/ui/styled';
import { NotesSection, Subject } from '@/components/ui/subject';
import { SwitchRow } from '@/components/ui/switch-row';
import { Tag } from '@/components/ui/tag';
import { trackOfRoute } from '@/domain/running/gps-run';
import { RUN_TYPE_LABELS } from '@/domain/running/run-labels';
import type { Run, StandardDistance } from '@/domain/running/run.types';
import { dayOf, minuteOf } from '@/domain/time/stamp';
import {
  formatDay,
  formatDuration,
  formatTimeOfDay
} from '@/domain/time/time-format';
import { formatDistance } from '@/domain/units/unit-format';
import { saveChange } from '@/state/saving';
import { NearMiss } from './near-miss';
import { RouteDrawing } from './route-drawing';
import { RunEfforts } from './run-efforts';
import { RunFigures } from './run-figures';
import { SplitTable } from './split-table';

interface RunReportProps extends PropsWithChildren {
  run: Run;
  initialHighlight?: StandardDistance;
  /** Off where the screen already lists what the efforts came to. */
  listsEfforts?: boolean;
}

/** Everything about a saved run. Its children follow the figures. */
export function RunReport({
  run,
  initialHighlight,
  listsEfforts = true,
  children
}: RunReportProps): ReactNode {
  const app = useApp();
  const log = useLog();
  const [highlight, setHighlight] = useState(initialHighlight);
  const { measured } = run;
  const track = useMemo(() => {
    const route = run.measured?.distanceM ? log.route(run) : undefined;
    const points = route && trackOfRoute(run, route);
    return points?.length ? points : null;
  }, [log, run]);
  const update = (fields: Partial<Run>): boolean =>
    saveChange(app, { save: { runs: [{ ...run, ...fields }] } });
  const corrected =
    measured &&
    (measured.distanceM !== run.distanceM ||
      measured.durationSec !== run.durationSec);

  return (
    <>
      <View className="gap-2">
        <Subject
          name={formatDay(dayOf(run), 'full')}
          detail={
            measured
              ? `Recorded with GPS at ${formatTimeOfDay(minuteOf(run))}`
              : 'Entered manually'
          }
        />
        <View className="flex-row flex-wrap gap-2">
          <Tag label={RUN_TYPE_LABELS[run.type]} />
          {run.treadmill && <Tag label="Treadmill" />}
          {run.leftOutOfBests && <Tag label="Left out of bests" />}
        </View>
      </View>
      <RunFigures distanceM={run.distanceM} durationSec={run.durationSec} />
      {corrected && (
        <Banner
          title="Corrected"
          message={`GPS measured ${formatDistance(measured.distanceM, log.settings().distanceUnit)} in ${formatDuration(measured.durationSec)}.`}
        >
          <Button
            variant="secondary"
            label="Undo correction"
            onPress={() =>
              update({
                distanceM: measured.distanceM,
                durationSec: measured.durationSec
              })
            }
          />
        </Banner>
      )}
      <NearMiss
        distanceM={run.distanceM}
        onUse={distanceM => update({ distanceM })}
      />
      {children}

      {track && (
        <RouteDrawing
          track={track}
          stretch={measured?.stretches.find(
            ({ distanceM }) => distanceM === highlight
          )}
        />
      )}
      {listsEfforts && (
        <RunEfforts
          run={run}
          highlight={highlight}
          onHighlight={setHighlight}
        />
      )}
      <SwitchRow
        label="Leave out of bests"
        detail="It still counts for distance and recovery."
        value={run.leftOutOfBests}
        onChange={leftOutOfBests => update({ leftOutOfBests })}
      />
      <NotesSection notes={run.notes} />
      {track && measured && (
        <SplitTable track={track} durationSec={measured.durationSec} />
      )}
    </>
  );
}
