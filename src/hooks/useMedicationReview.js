import { useQueries } from '@tanstack/react-query';

import { getCalendarDate } from '../utils/dateFormat';
import {
  buildInteractionBatches,
  listConcurrentMedications,
  listOtherRxcuis,
} from '../utils/medicationForm/combinationChecks';
import { listFindings } from '../utils/medicationForm/review';
import { getDrugQueryOptions, getInteractionsQueryOptions, useDrugQuery } from './drugs';
import { useMedicationsQuery } from './medications';
import { useCurrentTime } from './useCurrentTime';

/**
 * Checks the unsaved `medication`. `initialMedication` is its state when the form was opened, and
 * `savedMedication`, during an edit, is its latest state on the server.
 */
export const useMedicationReview = ({ medication, initialMedication, savedMedication, baby }) => {
  const today = getCalendarDate(useCurrentTime(), baby.timeZone);
  const drugQuery = useDrugQuery(medication.rxcui);
  const medicationsQuery = useMedicationsQuery(baby.id);
  const medications = medicationsQuery.data ?? [];
  const otherMedications = listConcurrentMedications({ medication, medications, today });
  const otherRxcuis = listOtherRxcuis(medication, otherMedications);
  const otherDrugQueries = useQueries({ queries: otherRxcuis.map(getDrugQueryOptions) });
  const interactionQueries = useQueries({
    queries: buildInteractionBatches(medication.rxcui, otherRxcuis).map(
      getInteractionsQueryOptions,
    ),
  });

  const queries = [drugQuery, medicationsQuery, ...otherDrugQueries, ...interactionQueries];
  const failedQueries = queries.filter((query) => query.isError);
  const interactions = interactionQueries
    .flatMap((query) => query.data ?? [])
    .filter(({ rxcuiA, rxcuiB }) => [rxcuiA, rxcuiB].includes(medication.rxcui));
  const findings = listFindings({
    medication,
    initialMedication,
    savedMedication,
    baby,
    today,
    drug: drugQuery.data,
    otherMedications,
    otherDrugs: otherDrugQueries.map((query) => query.data),
    interactions,
    isInteractionDataLoaded: queries.every((query) => query.isSuccess),
  });

  return {
    findings,
    interactions,
    isLoading: queries.some((query) => query.isLoading),
    hasFailed: failedQueries.length > 0,
    retryChecks: () => failedQueries.forEach((query) => query.refetch()),
  };
};
