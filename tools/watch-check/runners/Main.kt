import app.fudemichi.wear.judge.Point
import app.fudemichi.wear.judge.Writing
import app.fudemichi.wear.judge.unpackModel
import kotlin.math.roundToInt

private fun Writing.state(): String {
    val shown = revealedStroke.orEmpty().flatMap { listOf(it.x, it.y) }.map { (it * 1e6).roundToInt() }
    val hint = refusal?.reason?.hint.orEmpty()
    return "${ink.size}|${missedStrokes.joinToString(",")}|$hint|${shown.joinToString(",")}"
}

/** Follows the commands that vectors.ts writes, and prints the state after each. */
fun main() {
    lateinit var writing: Writing
    for (line in System.`in`.bufferedReader().lineSequence()) {
        val words = line.split(" ")
        val lists = words.drop(1).map { it.split(",") }
        writing =
            when (words[0]) {
                "start" -> Writing(unpackModel("", lists.map { it.map(String::toInt) }))
                "draw" -> writing.draw(lists.map { (x, y) -> Point(x.toDouble(), y.toDouble()) })
                "reveal" -> writing.reveal()
                else -> error("Unknown command: $line")
            }
        println(writing.state())
    }
}
