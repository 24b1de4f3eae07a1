// An operator's gateway module that hands each SMS and push to the test that forked the server.
const waiting = new Map()
let sent = 0

process.on('message', (id) => {
  waiting.get(id)()
  waiting.delete(id)
})
process.channel.unref()

function report(event) {
  return new Promise((resolve) => {
    waiting.set(++sent, resolve)
    process.send({ id: sent, ...event })
  })
}

export default {
  sms: { sendCode: (phone, code) => report({ sms: { phone, code } }) },
  push: {
    register: (token) => report({ registered: token }),
    unregister: (token) => report({ unregistered: token }),
    send: (userId, title, body, data) => report({ push: { userId, title, body, data } })
  }
}
