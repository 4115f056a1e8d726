import { care as texts } from '../../../i18n/en/care';
import { careQuestionDue, withConcernToggled } from '../question';

const on = (day) => Date.parse(`${day}T09:00:00Z`);
const UNANSWERED = { concerns: [], answeredAt: null, dismissed: false };

test('she is asked until she answers or dismisses the question', () => {
  expect(careQuestionDue(UNANSWERED, on('2027-01-08'))).toBe('first');
  expect(careQuestionDue({ ...UNANSWERED, dismissed: true }, on('2030-01-08'))).toBe(
    'none'
  );
});

test.each([[[]], [['pregnant']]])(
  'the answer %j is reviewed after three months',
  (concerns) => {
    const care = { concerns, answeredAt: '2027-01-08T09:00:00Z', dismissed: true };
    expect(careQuestionDue(care, on('2027-04-08'))).toBe('none');
    expect(careQuestionDue(care, on('2027-04-09'))).toBe('review');
  }
);

test('the same choices make the same list, whatever their order', () => {
  expect(withConcernToggled(['knees'], 'pregnant')).toEqual(['pregnant', 'knees']);
  expect(withConcernToggled(['pregnant', 'knees'], 'knees')).toEqual(['pregnant']);
});

test('no text congratulates, promises a cure or claims a clinician’s review', () => {
  expect(JSON.stringify(texts)).not.toMatch(
    /congrat|\bcure|approved|reviewed|clinically/i
  );
});
