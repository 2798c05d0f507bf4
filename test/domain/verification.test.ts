import type { NearbySummaryRow } from '@relevo/domain/api/feed';
import { sanitizeFileName } from '@relevo/domain/documents';
import { rankRolesByDemand, summarizeDemand } from '@relevo/domain/shift-demand';
import { validateAnswers } from '@relevo/domain/verification';
import { assert, property, string } from 'fast-check';
import { describe, expect, test } from 'vitest';

describe('sanitizeFileName', () => {
  test.each([
    { input: 'Currículum (2026).PDF', expected: 'Currículum (2026).pdf' },
    { input: '../../notes/card', expected: 'card.pdf' },
    { input: 'C:\\Users\\ana\\card.pdf', expected: 'card.pdf' },
    { input: 'card.pdf.exe', expected: 'card pdf.pdf' },
    { input: 'a"\r\nb.pdf', expected: 'a b.pdf' },
    { input: '..', expected: 'document.pdf' },
  ])('turns $input into $expected', ({ input, expected }) => {
    expect(sanitizeFileName(input, 'application/pdf')).toBe(expected);
  });

  test('returns at most 255 bytes for any input', () => {
    const lengthProperty = property(string({ unit: 'binary', minLength: 500 }), (input) => {
      expect(Buffer.byteLength(sanitizeFileName(input, 'image/jpeg'))).toBeLessThanOrEqual(255);
    });
    assert(lengthProperty, { seed: 1 });
  });
});

describe('validateAnswers', () => {
  const answers = { truck_loading: true, hand_tools: false, safety_boots: true };

  test('drops keys that are not questions of the role', () => {
    expect(validateAnswers('general_labor', { ...answers, extra: true })).toEqual({
      ok: true,
      value: answers,
    });
  });

  test('rejects an unanswered question', () => {
    expect(validateAnswers('general_labor', { truck_loading: true }).ok).toBe(false);
  });
});

describe('shift demand', () => {
  const rows: NearbySummaryRow[] = [
    { roleId: 'cleaner', minTier: 'new', shiftCount: 4, minRateCents: 1600, maxRateCents: 1900 },
    { roleId: 'server', minTier: 'new', shiftCount: 2, minRateCents: 1800, maxRateCents: 2200 },
    { roleId: 'server', minTier: 'trusted', shiftCount: 3, minRateCents: 2500, maxRateCents: 3000 },
  ];

  test("excludes shifts above the worker's tier", () => {
    expect(summarizeDemand(rows, 'new')).toEqual({ shiftCount: 6, minRateCents: 1600, maxRateCents: 2200 });
  });

  test('is null for a role with no shifts', () => {
    expect(summarizeDemand(rows, 'top', 'bartender')).toBeNull();
  });

  test('ranks roles by their total across tiers', () => {
    expect(rankRolesByDemand(rows, 'trusted')[0]).toBe('server');
  });
});
