export function createReport(reporter, targetType, targetId) {
    return reporter.api.post('/reports', { data: { target_type: targetType, target_id: targetId, reason: 'spam' } });
}

export function getButton(scope, name) {
    return scope.getByRole('button', { name, exact: true }).filter({ visible: true });
}
