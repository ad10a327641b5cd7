def request_token(client, account, password):
    body = {"companyCode": "NORTH", "account": account, "password": password}
    return client.post("/auth/login", json=body)
