import { render, screen } from '@testing-library/react-native';
import { aMoment } from '@test/records';
import '@/shared/lib/i18n';
import { MomentCard } from './moment-card';

test('a card shows the transcript, the local time, the marker and the mood', () => {
  const moment = aMoment({
    id: 'a',
    kind: 'voice',
    createdAt: '2027-01-10T19:30:00-06:00',
    transcript: 'At the beach',
    marker: 'best',
    mood: 4,
  });
  render(<MomentCard moment={moment} />);
  for (const words of ['At the beach', '7:30 PM', 'Best', 'Good']) {
    expect(screen.getByText(words)).toBeOnTheScreen();
  }
  expect(screen.getByLabelText('Voice')).toBeOnTheScreen();
});
