import { occurrenceKey } from '@/domain/data/data';
import type { CheckIn, Plan } from '@/domain/entities/plans';

import { ArchiveFault, type RecordList, type Records } from './archive';

type Report = (fault: ArchiveFault) => void;

const idsOf = (records: readonly { id: string }[]): Set<string> => new Set(records.map(({ id }) => id));

/** Records that belong to a missing plan are dropped; a link to a missing rule or category is cleared. */
function withSoundReferences(records: Records, report: Report): Records {
  const [plans, rules, categories] = [
    idsOf(records.plans),
    idsOf(records.repeatRules),
    idsOf(records.categories),
  ];
  const holds = (
    ids: Set<string>,
    id: string | null,
    list: RecordList,
    position: number,
    field: string,
  ): boolean => {
    if (id === null || ids.has(id)) return true;
    report(new ArchiveFault('reference', `${list}[${position}].${field}`, id));
    return false;
  };
  const hasPlan = (list: RecordList) => (record: { planId: string }, position: number) =>
    holds(plans, record.planId, list, position, 'planId');

  return {
    ...records,
    plans: records.plans.map((plan, position) => {
      if (plan.repeatRuleId && !plan.date)
        report(new ArchiveFault('badValue', `plans[${position}].date`, null));
      else if (holds(rules, plan.repeatRuleId, 'plans', position, 'repeatRuleId')) return plan;
      return { ...plan, repeatRuleId: null, seriesId: null };
    }),
    steps: records.steps.filter(hasPlan('steps')),
    checkIns: records.checkIns.filter(hasPlan('checkIns')),
    overrides: records.overrides.filter(hasPlan('overrides')).filter((override, position) => {
      const named = override.id === occurrenceKey(override.planId, override.occurrenceDate);
      if (!named) report(new ArchiveFault('badValue', `overrides[${position}].id`, override.id));
      return named;
    }),
    snoozes: records.snoozes.filter(({ planId }) => plans.has(planId)),
    memos: records.memos.map((memo, position) =>
      holds(categories, memo.categoryId, 'memos', position, 'categoryId')
        ? memo
        : { ...memo, categoryId: null },
    ),
  };
}

/** Of categories with one name, the first takes the memos of the others. */
function withDistinctCategories(records: Records, report: Report): Records {
  const firstByName = new Map<string, string>();
  const mergedInto = new Map<string | null, string>();
  records.categories.forEach(({ id, name }, position) => {
    const key = name.normalize().toLowerCase();
    const first = firstByName.get(key);
    if (!first) return void firstByName.set(key, id);
    report(new ArchiveFault('duplicate', `categories[${position}].name`, name));
    mergedInto.set(id, first);
  });
  return {
    ...records,
    categories: records.categories.filter(({ id }) => !mergedInto.has(id)),
    memos: records.memos.map((memo) => ({
      ...memo,
      categoryId: mergedInto.get(memo.categoryId) ?? memo.categoryId,
    })),
  };
}

/** Each occurrence keeps its latest check-in. A one-off plan takes its status from that, or else gives it one. */
function withAgreeingCheckIns(records: Records, newId: () => string): Records {
  const series = idsOf(records.plans.filter((plan) => plan.repeatRuleId));
  const latest = new Map<string, CheckIn>();
  for (const checkIn of records.checkIns) {
    const { planId, occurrenceDate, at } = checkIn;
    const key = series.has(planId) ? occurrenceKey(planId, occurrenceDate) : planId;
    const other = latest.get(key);
    if (!other || Date.parse(other.at) <= Date.parse(at)) latest.set(key, checkIn);
  }
  const plans = records.plans.map((plan): Plan => {
    if (plan.repeatRuleId) return plan;
    const checkIn = latest.get(plan.id);
    if (checkIn) return { ...plan, status: checkIn.result === 'completed' ? 'done' : 'failed' };
    if (plan.status !== 'open') {
      latest.set(plan.id, {
        id: newId(),
        planId: plan.id,
        occurrenceDate: plan.date ?? plan.updatedAt.slice(0, 10),
        result: plan.status === 'done' ? 'completed' : 'failed',
        at: plan.updatedAt,
      });
    }
    return plan;
  });
  return { ...records, plans, checkIns: [...latest.values()] };
}

/**
 * The records, made to agree with one another. An import refuses whatever is reported. An export takes the mended
 * result, so that data with a gap in it still makes a file that imports. A session may outlive its plan.
 */
export const agreeing = (records: Records, newId: () => string, report: Report = () => undefined): Records =>
  withAgreeingCheckIns(withDistinctCategories(withSoundReferences(records, report), report), newId);
