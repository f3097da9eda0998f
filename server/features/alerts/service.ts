export { cancelItemDispute, disputeItem } from './answers.ts';
export { deleteMonitoringData, monitorSnapshot } from './monitor.ts';
export { selectAlertSummary } from './queries.ts';
export { deleteClosureAlert, raiseClosureAlert } from './raise.ts';
