import { render, screen } from '@testing-library/react-native';

import { RankSummaryCard } from '../index';

it('announces the current and peak rank', () => {
    render(<RankSummaryCard currentTier={19} peakTier={21} />);

    expect(screen.getByLabelText('Current rank: Diamond 2. Peak rank: Ascendant 1.')).toBeOnTheScreen();
});

it('shows missing tiers as unranked', () => {
    render(<RankSummaryCard currentTier={null} peakTier={null} />);

    expect(screen.getAllByText('Unranked')).toHaveLength(2);
});
