import { waitUntil } from '@/dev/simulated/waitUntil';
import { projectWithinRadius } from '@/domain/guidance/lineIndex';
import { getPointAlongLine } from '@/domain/routing/measuredLine';

export function getGuidance(phone) {
  return phone.session.guidance.store.getState();
}

export function isOnRoute(phone, coordinate) {
  return projectWithinRadius(getGuidance(phone).routeIndex.line, coordinate, 20).length > 0;
}

export function getRoutePoint(phone, offsetM) {
  return { ...getPointAlongLine(getGuidance(phone).routeIndex.line, offsetM), name: 'Harbour Fuel' };
}

export function waitForSpeech(phone, text) {
  return waitUntil(() => expect(phone.audioOutput.spokenTexts).toContain(text));
}
