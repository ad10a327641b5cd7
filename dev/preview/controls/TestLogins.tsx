import accounts from '../../accounts.json';

export function TestLogins() {
  return (
    <section>
      <h2>Test logins</h2>
      <table>
        <tbody>
          {accounts.map(({ companyCode, account, password, role }) => (
            <tr key={`${companyCode}/${account}`}>
              <td>{companyCode}</td>
              <td>{account}</td>
              <td>{password}</td>
              <td>{role}</td>
            </tr>
          ))}
        </tbody>
      </table>
    </section>
  );
}
